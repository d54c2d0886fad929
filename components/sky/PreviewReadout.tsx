import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { MAX_COMPACT_FONT_SCALE, SPACING, TYPOGRAPHY } from '../../constants/theme';
import { MS_PER_SECOND } from '../../constants/units';
import { getSkyGeometry, type MilestoneId } from '../../services/eclipse';
import { joinDetails } from '../../services/i18n/formatter';
import { getStage } from '../../services/sky/stage';
import { useFormatter } from '../root/LocaleProvider';
import { Chip } from '../ui/Chip';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import type { PreviewPlayback } from './usePreviewPlayback';
import type { VisibleObservation } from './viewProps';

interface Props {
  observation: VisibleObservation;
  playback: PreviewPlayback;
}

function useMilestoneId({ observation, playback }: Props): MilestoneId | undefined {
  return useStore(
    playback.readout,
    (readoutMs) =>
      observation.circumstances.milestones.find(
        ({ timeMs }) => Math.abs(timeMs - readoutMs) < MS_PER_SECOND / 2,
      )?.id,
  );
}

function useStage({ observation: { place, circumstances }, playback }: Props) {
  return useStore(playback.readout, (timeMs) => getStage(place, circumstances, timeMs));
}

/** Each text is limited to one line, so that the scrubber below never moves during a drag. */
export function PreviewReadout({ isNarrow, ...props }: Props & { isNarrow: boolean }) {
  const { t, formatCoverage, formatDegrees, formatTime } = useFormatter();
  const { eventId, place, utcOffsetMin } = props.observation;
  const timeMs = useStore(props.playback.readout);
  const milestoneId = useMilestoneId(props);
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

export function JumpButtons({ isNarrow, ...props }: Props & { isNarrow: boolean }) {
  const { t } = useTranslation();
  const selectedId = useMilestoneId(props);
  const { status, milestones } = props.observation.circumstances;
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
          onPress={() => props.playback.jumpToTime(timeMs)}
        />
      ))}
    </Row>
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
