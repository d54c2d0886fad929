import Clock from 'lucide-react-native/icons/clock';
import Play from 'lucide-react-native/icons/play';

import type { LiveState } from '../../services/eclipseDay/liveState';
import { ContactTable } from '../eclipse/ContactTable';
import { Countdown } from '../eclipse/Countdown';
import { useCountdownTarget } from '../eclipse/useCountdown';
import { PositionNotice } from '../eclipseDay/PositionNotice';
import { useFormatter } from '../root/LocaleProvider';
import { Button } from '../ui/Button';
import { Column } from '../ui/Layout';
import { Text } from '../ui/Text';
import { EclipseDayView } from './EclipseDayView';
import { SceneFrame } from './scene/SceneFrame';
import { StillScene } from './scene/StillScene';
import { SkyPanel } from './SkyPanel';
import type { SkyViewProps, VisibleObservation } from './viewProps';

function LiveStart({
  observation: { circumstances, utcOffsetMin },
}: {
  observation: VisibleObservation;
}) {
  const { t, formatDate, formatTime, formatUtcOffset } = useFormatter();
  const startMs =
    circumstances.milestones.find(({ isVisible }) => isVisible)?.timeMs ?? circumstances.c1;
  return (
    <Column>
      <Text variant="heading" role="heading">
        {t('sky.upcoming.title', { date: formatDate(startMs, utcOffsetMin, 'long') })}
      </Text>
      <Text variant="caption" color="muted">
        {t('sky.upcoming.body', {
          time: formatTime(startMs, utcOffsetMin),
          offset: formatUtcOffset(utcOffsetMin),
        })}
      </Text>
    </Column>
  );
}

interface Props extends SkyViewProps {
  live: LiveState | null;
  onOpenPreview: () => void;
}

export function LiveView({ live, onOpenPreview, ...viewProps }: Props) {
  const { t } = useFormatter();
  const { layout, observation, footer } = viewProps;
  const target = useCountdownTarget(observation.circumstances);
  const hasPassed = typeof target === 'string';
  if (live && !hasPassed) return <EclipseDayView {...viewProps} live={live} target={target} />;

  const contact = hasPassed ? 'c4' : 'c1';
  const text = t(`sky.caption.${contact}`);
  return (
    <>
      <SceneFrame
        layout={layout}
        caption={{ icon: Clock, color: 'muted', text }}
        label={t('sky.scene')}
      >
        <StillScene layout={layout} observation={observation} contact={contact} />
      </SceneFrame>
      <SkyPanel>
        {!hasPassed && <LiveStart observation={observation} />}
        <Countdown circumstances={observation.circumstances} />
        <Button
          icon={Play}
          variant={hasPassed ? 'secondary' : 'primary'}
          label={t(hasPassed ? 'sky.replay' : 'sky.openPreview')}
          onPress={onOpenPreview}
        />
        {live && <PositionNotice />}
        {(live !== null || !hasPassed) && footer}
        {hasPassed && <ContactTable observation={observation} />}
      </SkyPanel>
    </>
  );
}
