import { StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_COMPACT_FONT_SCALE, MAX_CONTENT_WIDTH, SPACING } from '../../constants/theme';
import type { Place } from '../../database/place';
import { useFormatter } from '../root/LocaleProvider';
import { Row } from '../ui/Layout';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Text } from '../ui/Text';
import { ThemeContext } from '../ui/theme';
import type { SkyMode } from './useSkyMode';

const MODES = ['live', 'preview'] as const;
/** The longest name that fits beside the switch at full size on a narrow screen. */
const MAX_FULL_SIZE_NAME_LENGTH = 7;

interface Props extends Pick<ViewProps, 'onLayout'> {
  place: Place;
  isNarrow: boolean;
  mode: SkyMode;
  onChangeMode: (mode: SkyMode) => void;
}

/** Floats over the top of the scene. A rehearsal is shown as Preview, never as Live. */
export function SkyHeader({ place, isNarrow, mode, onChangeMode, onLayout }: Props) {
  const { t, formatPlaceName } = useFormatter();
  const insets = useSafeAreaInsets();
  const name = formatPlaceName(place);
  const isTitleCompact = isNarrow && name.length > MAX_FULL_SIZE_NAME_LENGTH;
  return (
    <ThemeContext value="night">
      <View onLayout={onLayout} style={[styles.header, { paddingTop: insets.top }]}>
        <Row gap="xs" style={[styles.row, isNarrow && styles.narrowRow]}>
          <Text
            variant="heading"
            role="heading"
            numberOfLines={isTitleCompact ? 3 : 2}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            style={[styles.title, isTitleCompact && styles.compactTitle]}
          >
            {name}
          </Text>
          <SegmentedControl
            label={t('sky.mode.label')}
            options={MODES.map((value) => ({ value, label: t(`sky.mode.${value}`) }))}
            value={mode === 'live' ? 'live' : 'preview'}
            onChange={onChangeMode}
          />
        </Row>
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  header: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1, alignItems: 'center' },
  row: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
  },
  narrowRow: { paddingRight: SPACING.sm },
  title: { flex: 1, minWidth: 0 },
  compactTitle: { fontSize: 13, lineHeight: 15 },
});
