import CalendarClock from 'lucide-react-native/icons/calendar-clock';

import type { EventId } from '../../constants/eclipses';
import type { Milestone } from '../../services/eclipse';
import { isHintSafe } from '../../services/eclipseDay/glasses';
import type { LiveState } from '../../services/eclipseDay/liveState';
import { getStage } from '../../services/sky/stage';
import { ContactTable } from '../eclipse/ContactTable';
import { EdgeNotice } from '../eclipse/EdgeNotice';
import { GlassesBanner } from '../eclipseDay/GlassesBanner';
import { PositionNotice } from '../eclipseDay/PositionNotice';
import { useGlassesOffEndMs } from '../eclipseDay/useGlassesOffEndMs';
import { useEventId } from '../plans/useSelection';
import { useDatabase } from '../root/appContext';
import { useFormatter } from '../root/LocaleProvider';
import { useClockValue } from '../root/useClockValue';
import { Column } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { getLiveCaption } from './liveCaption';
import { PhaseCountdown } from './PhaseCountdown';
import { AnimatedScene } from './scene/AnimatedScene';
import { SceneFrame } from './scene/SceneFrame';
import { StillScene } from './scene/StillScene';
import { SkyPanel } from './SkyPanel';
import { TimelineTrack } from './TimelineTrack';
import { useAnimatedClock } from './useAnimatedClock';
import { useSkySamples } from './useSkySamples';
import type { SkyViewProps } from './viewProps';

function OtherEventNotice({ todaysEventId }: { todaysEventId: EventId }) {
  const { t, formatEventDate } = useFormatter();
  const { settings } = useDatabase();
  const selectedEventId = useEventId();
  if (selectedEventId === todaysEventId) return null;
  return (
    <Notice
      tone="info"
      icon={CalendarClock}
      title={t('sky.otherEvent.title')}
      body={t('sky.otherEvent.body', { date: formatEventDate(selectedEventId, 'long') })}
      action={{
        label: t('sky.otherEvent.action'),
        onPress: () => settings.update({ eventOverride: todaysEventId }),
      }}
    />
  );
}

interface Props extends SkyViewProps {
  live: LiveState;
  target: Milestone;
}

function LiveCountdown({ live, target }: Pick<Props, 'live' | 'target'>) {
  const { t } = useFormatter();
  const offEndMs = useGlassesOffEndMs();
  // With glasses off, the largest figure on screen must never count past "glasses on".
  if (offEndMs !== null && offEndMs < target.timeMs) {
    return <PhaseCountdown label={t('sky.countdownTo.glassesOn')} targetMs={offEndMs} />;
  }
  const isUncertain = live.fixStatus !== 'trusted' || live.glasses === 'edge';
  const label =
    isUncertain && (target.id === 'c2' || target.id === 'c3')
      ? t(`sky.countdownTo.${target.id}`)
      : t(`eclipse.countdownTo.${target.id}`);
  return <PhaseCountdown label={label} targetMs={target.timeMs} />;
}

/** Live on the day, until the last visible milestone. */
export function EclipseDayView({ layout, observation, footer, live, target }: Props) {
  const { t } = useFormatter();
  const { eventId, place, circumstances } = observation;
  const samples = useSkySamples(observation);
  const timeMs = useAnimatedClock(samples);
  const stage = useClockValue((nowMs) => getStage(place, circumstances, nowMs));
  const areGlassesOff = useGlassesOffEndMs() !== null;
  return (
    <>
      <SceneFrame layout={layout} caption={getLiveCaption(t, live)} label={t('sky.scene')}>
        {live.isInProgress ? (
          <AnimatedScene layout={layout} samples={samples} timeMs={timeMs} />
        ) : (
          <StillScene layout={layout} observation={observation} contact="c1" />
        )}
      </SceneFrame>
      <SkyPanel pinned={<GlassesBanner live={live} />} scrollResetKey={target.id}>
        <Column>
          <LiveCountdown live={live} target={target} />
          <TimelineTrack
            circumstances={circumstances}
            timeline={samples.timeline}
            timeMs={timeMs}
          />
        </Column>
        <PositionNotice />
        <Text isCentered testID="sky-hint">
          {t(
            isHintSafe(stage, areGlassesOff)
              ? `skyStages.${stage}.hint`
              : 'safety.summary.sky.body',
          )}
        </Text>
        <EdgeNotice observation={observation} />
        <OtherEventNotice todaysEventId={eventId} />
        {footer}
        <ContactTable observation={observation} />
      </SkyPanel>
    </>
  );
}
