import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { MAX_COMPACT_FONT_SCALE, SPACING, TYPOGRAPHY } from '../../constants/theme';
import { getSkyGeometry } from '../../services/eclipse';
import { joinDetails } from '../../services/i18n/formatter';
import { getStage } from '../../services/sky/stage';
import { useFormatter } from '../root/LocaleProvider';
import { Column } from '../ui/Layout';
import { Text } from '../ui/Text';
import { usePreviewMilestoneId } from './usePreviewMilestoneId';
import type { PreviewPlayback } from './usePreviewPlayback';
import type { VisibleObservation } from './viewProps';

interface Props {
  observation: VisibleObservation;
  playback: PreviewPlayback;
}

function useStage({ observation: { place, circumstances }, playback }: Props) {
  return useStore(playback.readout, (timeMs) => getStage(place, circumstances, timeMs));
}

/** Each text is limited to one line, so that the scrubber below never moves during a drag. */
export function PreviewReadout({ isNarrow, ...props }: Props & { isNarrow: boolean }) {
  const { t, formatCoverage, formatDegrees, formatTime } = useFormatter();
  const { eventId, place, utcOffsetMin } = props.observation;
  const timeMs = useStore(props.playback.readout);
  const milestoneId = usePreviewMilestoneId(props.observation, props.playback);
  const stage = useStage(props);

  const { obscuration, sunAltDeg } = getSkyGeometry(eventId, place, timeMs);
  const isCovered = stage === 'totality' || milestoneId === 'c2' || milestoneId === 'c3';
  const details = joinDetails(
    isCovered
      ? t('sky.preview.covered')
      : t('eclipse.coverage.max', { coverage: formatCoverage(obscuration) }),
    sunAltDeg >= 1 && t('sky.preview.altitude', { altitude: formatDegrees(sunAltDeg) }),
  );
  return (
    <Column testID="preview-readout">
      <Column style={!isNarrow && styles.titleRow}>
        <Text variant={isNarrow ? 'heading' : 'title'} numberOfLines={1} adjustsFontSizeToFit>
          {t(milestoneId ? `eclipse.milestone.${milestoneId}` : `skyStages.${stage}.title`)}
        </Text>
        <Text
          variant="figure"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          style={styles.time}
          testID="preview-time"
        >
          {formatTime(timeMs, utcOffsetMin, 'second')}
        </Text>
      </Column>
      <Text variant="caption" color="muted" numberOfLines={1}>
        {stage === 'belowHorizon' && milestoneId !== 'sunset' ? t('eclipse.belowHorizon') : details}
      </Text>
    </Column>
  );
}

export function PreviewHint(props: Props) {
  const { t } = useTranslation();
  return (
    <Text variant="caption" color="muted" style={styles.hint} testID="sky-hint">
      {t(`skyStages.${useStage(props)}.hint`)}
    </Text>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    alignItems: 'baseline',
    gap: SPACING.sm,
  },
  time: { flexShrink: 0 },
  hint: { minHeight: 2 * TYPOGRAPHY.caption.lineHeight },
});
