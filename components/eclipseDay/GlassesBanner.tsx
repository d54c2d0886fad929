import Eye from 'lucide-react-native/icons/eye';
import Glasses from 'lucide-react-native/icons/glasses';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { GLASSES_BANNER_COLORS } from '../../constants/skyScene';
import { MAX_COMPACT_FONT_SCALE, RADII, SPACING } from '../../constants/theme';
import type { LiveState } from '../../services/eclipseDay/liveState';
import { clamp } from '../../services/math/clamp';
import { useTimerText } from '../eclipse/useCountdown';
import { useFormatter } from '../root/LocaleProvider';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { useElementSize } from '../ui/useElementSize';
import { useChangeAnnouncement } from './useChangeAnnouncement';
import { useGlassesOffEndMs } from './useGlassesOffEndMs';

/** Keeps the longest translation on one line at 130% text size. */
const TITLE_SIZE_PER_WIDTH = 0.092;
const MIN_TITLE_SIZE = 26;
const MAX_TITLE_SIZE = 40;

function Banner({ state, detail }: { state: 'on' | 'off'; detail: string }) {
  const { t } = useTranslation();
  const { fill, content, border } = GLASSES_BANNER_COLORS[state];
  const Glyph = state === 'on' ? Glasses : Eye;
  const [{ width }, handleLayout] = useElementSize();
  const fontSize = clamp(Math.floor(width * TITLE_SIZE_PER_WIDTH), MIN_TITLE_SIZE, MAX_TITLE_SIZE);
  return (
    <Column
      onLayout={handleLayout}
      style={[styles.banner, { backgroundColor: fill, borderColor: border }]}
      testID="glasses-banner"
    >
      <Row gap="md" justify="center">
        <View aria-hidden>
          <Glyph size={fontSize} color={content} strokeWidth={2.4} />
        </View>
        <Text
          variant="figureLarge"
          role="alert"
          style={{ color: content, fontSize, lineHeight: fontSize * 1.25 }}
          testID="glasses-state"
        >
          {t(`glasses.${state}`)}
        </Text>
      </Row>
      <Text
        variant="captionStrong"
        isCentered
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={{ color: content }}
      >
        {detail}
      </Text>
    </Column>
  );
}

function GlassesOffBanner({ endMs }: { endMs: number }) {
  const { t } = useTranslation();
  return <Banner state="off" detail={t('glasses.offDetail', { time: useTimerText(endMs) })} />;
}

export function GlassesBanner({ live: { glasses, observation } }: { live: LiveState }) {
  const { t, formatPlaceName } = useFormatter();
  const offEndMs = useGlassesOffEndMs();
  useChangeAnnouncement(t(offEndMs === null ? 'glasses.on' : 'glasses.off'));
  if (offEndMs !== null) return <GlassesOffBanner endMs={offEndMs} />;
  if (glasses === 'off') return <Banner state="on" detail={t('safety.summary.glasses.title')} />;
  const place = formatPlaceName(observation.place);
  return <Banner state="on" detail={t(`glasses.reason.${glasses}`, { place })} />;
}

const styles = StyleSheet.create({
  banner: {
    borderRadius: RADII.card,
    borderWidth: 2,
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
});
