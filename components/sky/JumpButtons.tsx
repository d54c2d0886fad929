import { useTranslation } from 'react-i18next';

import { Chip } from '../ui/Chip';
import { Row } from '../ui/Layout';
import { usePreviewMilestoneId } from './usePreviewMilestoneId';
import type { PreviewPlayback } from './usePreviewPlayback';
import type { VisibleObservation } from './viewProps';

interface Props {
  observation: VisibleObservation;
  playback: PreviewPlayback;
  isNarrow: boolean;
}

export function JumpButtons({ observation, playback, isNarrow }: Props) {
  const { t } = useTranslation();
  const selectedId = usePreviewMilestoneId(observation, playback);
  const { status, milestones } = observation.circumstances;
  // Five phases fill a narrow row, leaving no room for a horizon crossing.
  const targets =
    isNarrow && status === 'total'
      ? milestones.filter(({ id }) => id !== 'sunrise' && id !== 'sunset')
      : milestones;
  return (
    <Row isWrapping gap="xs" role="radiogroup" aria-label={t('sky.preview.jumpTo')}>
      {targets.map(({ id, timeMs }) => (
        <Chip
          key={id}
          isFlexible
          role="radio"
          label={
            id === 'max' || id === 'sunrise' || id === 'sunset'
              ? t(`sky.preview.${id}`)
              : id.toUpperCase()
          }
          spokenLabel={t(`eclipse.milestone.${id}`)}
          isSelected={id === selectedId}
          onPress={() => playback.jumpToTime(timeMs)}
        />
      ))}
    </Row>
  );
}
