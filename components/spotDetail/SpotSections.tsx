import { joinDetails } from '../../services/i18n/formatter';
import type { Observation } from '../../services/places/observation';
import { ContactTable } from '../eclipse/ContactTable';
import { MapThumbnail } from '../map/MapThumbnail';
import { useFormatter } from '../root/LocaleProvider';
import { SkylineCard } from '../spots/SkylineCard';
import { CloudHistoryCard } from '../weather/CloudHistoryCard';
import { ForecastSummaryCard } from '../weather/ForecastSummaryCard';
import { PathPositionCard } from './PathPositionCard';
import { Section } from './Section';

export function SpotSections({ observation }: { observation: Observation }) {
  const { t, formatUtcOffset, formatCoordinates, formatNumber } = useFormatter();
  const { place, circumstances, utcOffsetMin } = observation;
  const isVisible = circumstances.status !== 'none';
  const elevation = t('spotDetail.elevation', { metres: formatNumber(place.elevationM) });
  return (
    <>
      {isVisible && (
        <Section
          title={t('spotDetail.section.times')}
          detail={t('spotDetail.localTimes', { offset: formatUtcOffset(utcOffsetMin) })}
        >
          <ContactTable observation={observation} />
        </Section>
      )}
      <Section
        title={t('spotDetail.section.position')}
        detail={joinDetails(formatCoordinates(place), elevation)}
      >
        <MapThumbnail observation={observation} />
        <PathPositionCard observation={observation} />
      </Section>
      {isVisible && (
        <Section title={t('spotDetail.section.sky')}>
          <SkylineCard observation={observation} />
          <ForecastSummaryCard observation={observation} />
          <CloudHistoryCard observation={observation} />
        </Section>
      )}
    </>
  );
}
