import Film from 'lucide-react-native/icons/film';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Radio from 'lucide-react-native/icons/radio';

import { getPreviewStartMs } from '../../services/sky/timeline';
import { EdgeNotice } from '../eclipse/EdgeNotice';
import { useFormatter } from '../root/LocaleProvider';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Layout';
import { JumpButtons } from './JumpButtons';
import { PreviewHint, PreviewReadout } from './PreviewReadout';
import { AnimatedScene } from './scene/AnimatedScene';
import { SceneFrame } from './scene/SceneFrame';
import { Scrubber } from './Scrubber';
import { SkyPanel } from './SkyPanel';
import { usePreviewPlayback } from './usePreviewPlayback';
import { useSkySamples } from './useSkySamples';
import type { SkyViewProps } from './viewProps';

interface Props extends SkyViewProps {
  /** Given while the real eclipse is in progress. */
  onOpenLive?: () => void;
}

export function PreviewView({ layout, observation, footer, onOpenLive }: Props) {
  const { t, formatEventDate } = useFormatter();
  const samples = useSkySamples(observation);
  const playback = usePreviewPlayback(
    samples.timeline,
    getPreviewStartMs(observation.circumstances),
  );
  const text = t('sky.caption.preview', { date: formatEventDate(observation.eventId, 'short') });
  const { isNarrow } = layout;
  return (
    <>
      <SceneFrame
        layout={layout}
        caption={{ icon: Film, color: 'accent', text }}
        label={t('sky.scene')}
      >
        <AnimatedScene layout={layout} samples={samples} timeMs={playback.timeMs} />
      </SceneFrame>
      <SkyPanel
        pinned={
          onOpenLive && (
            <Button icon={Radio} label={t('sky.preview.openLive')} onPress={onOpenLive} />
          )
        }
      >
        <Column gap="sm">
          <PreviewReadout isNarrow={isNarrow} observation={observation} playback={playback} />
          <Row gap="xs">
            <IconButton
              icon={playback.isPlaying ? Pause : Play}
              label={t(playback.isPlaying ? 'sky.preview.pause' : 'sky.preview.play')}
              onPress={playback.isPlaying ? playback.stopMotion : playback.startPlaying}
            />
            <Scrubber observation={observation} timeline={samples.timeline} playback={playback} />
          </Row>
          <JumpButtons isNarrow={isNarrow} observation={observation} playback={playback} />
          <PreviewHint observation={observation} playback={playback} />
        </Column>
        <EdgeNotice observation={observation} />
        {footer}
      </SkyPanel>
    </>
  );
}
