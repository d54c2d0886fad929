import AudioLines from 'lucide-react-native/icons/audio-lines';
import Repeat from 'lucide-react-native/icons/repeat';
import Square from 'lucide-react-native/icons/square';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Rehearsal } from '../../services/eclipseDay/rehearsal';
import { useCountdownTarget } from '../eclipse/useCountdown';
import { useKeepAwake } from '../eclipseDay/useKeepAwake';
import { useServices } from '../root/appContext';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { ClockScope } from './ClockScope';
import { PhaseCountdown } from './PhaseCountdown';
import { AnimatedScene } from './scene/AnimatedScene';
import { SceneFrame } from './scene/SceneFrame';
import { SkyPanel } from './SkyPanel';
import { useAnimatedClock } from './useAnimatedClock';
import { useRehearsalCues } from './useRehearsalCues';
import { useSkySamples } from './useSkySamples';
import type { SkyViewProps } from './viewProps';

interface Props extends Omit<SkyViewProps, 'footer'> {
  rehearsal: Rehearsal;
  onEnd: () => void;
}

function RehearsalCountdown({ observation, rehearsal }: Pick<Props, 'observation' | 'rehearsal'>) {
  const { t } = useTranslation();
  const target = useCountdownTarget(observation.circumstances);
  if (
    typeof target !== 'string' &&
    (target.id === 'c2' || target.id === 'max' || target.id === 'c3')
  ) {
    return <PhaseCountdown label={t(`sky.rehearsal.${target.id}`)} targetMs={target.timeMs} />;
  }
  return <PhaseCountdown label={t('sky.rehearsal.end')} targetMs={rehearsal.endMs} />;
}

function RehearsalPlayer({ layout, observation, rehearsal, onEnd }: Props) {
  const { t } = useTranslation();
  const samples = useSkySamples(observation);
  const timeMs = useAnimatedClock(samples);
  const line = useRehearsalCues(rehearsal, onEnd);
  useKeepAwake('rehearsal', true);
  return (
    <>
      <SceneFrame
        layout={layout}
        caption={{ icon: Repeat, color: 'accent', text: t('sky.caption.rehearsal') }}
        label={t('sky.scene')}
      >
        <AnimatedScene layout={layout} samples={samples} timeMs={timeMs} />
      </SceneFrame>
      <SkyPanel>
        <RehearsalCountdown observation={observation} rehearsal={rehearsal} />
        <Notice tone="info" icon={AudioLines} title={line} testID="rehearsal-line" />
        <Button variant="secondary" icon={Square} label={t('sky.rehearsal.stop')} onPress={onEnd} />
      </SkyPanel>
    </>
  );
}

/** Plays `rehearsal` at real speed, on a clock shifted to its start. */
export function RehearsalView(props: Props) {
  const { clock } = useServices();
  const [offsetMs] = useState(() => Math.ceil(props.rehearsal.startMs - clock.getTimeMs()));
  return (
    <ClockScope offsetMs={offsetMs}>
      <RehearsalPlayer {...props} />
    </ClockScope>
  );
}
