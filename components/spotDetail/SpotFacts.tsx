import { joinDetails } from '../../services/i18n/formatter';
import type { Observation } from '../../services/places/observation';
import { CircumstanceStats } from '../eclipse/CircumstanceStats';
import { ContactTable } from '../eclipse/ContactTable';
import { EdgeNotice } from '../eclipse/EdgeNotice';
import { LowSunNotice } from '../eclipse/LowSunNotice';
import { NotVisibleNotice } from '../eclipse/NotVisibleNotice';
import { useFormatter } from '../root/LocaleProvider';
import { CloudStatCredit } from '../weather/CloudStatCredit';
import { useCloudStat } from '../weather/useCloudStat';
import { PathPositionCard } from './PathPositionCard';
import { Section } from './Section';

function PositionSection({ observation }: { observation: Observation }) {
  const { t, formatCoordinates, formatNumber } = useFormatter();
  const { place } = observation;
  const elevation = t('spotDetail.elevation', { metres: formatNumber(place.elevationM) });
  return (
    <Section
      title={t('spotDetail.section.position')}
      detail={joinDetails(formatCoordinates(place), elevation)}
    >
      <PathPositionCard observation={observation} />
    </Section>
  );
}

/** Warnings first, then the figures and the rating, then one section per question. */
export function SpotFacts({ observation }: { observation: Observation }) {
  const { t, formatUtcOffset } = useFormatter();
  const cloudStat = useCloudStat(observation);
  const { circumstances, utcOffsetMin } = observation;
  if (circumstances.status === 'none') {
    return (
      <>
        <NotVisibleNotice circumstances={circumstances} />
        <PositionSection observation={observation} />
      </>
    );
  }
  return (
    <>
      <EdgeNotice observation={observation} />
      <LowSunNotice circumstances={circumstances} />
      <CircumstanceStats circumstances={circumstances} extraStats={[cloudStat]} />
      <CloudStatCredit observation={observation} />
      <Section
        title={t('spotDetail.section.times')}
        detail={t('spotDetail.localTimes', { offset: formatUtcOffset(utcOffsetMin) })}
      >
        <ContactTable observation={observation} />
      </Section>
      <PositionSection observation={observation} />
    </>
  );
}
