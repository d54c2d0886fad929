import { useMemo } from 'react';
import { useStore } from 'zustand';

import { RADII, SPACING } from '../../constants/theme';
import { MS_PER_DAY } from '../../constants/units';
import { WIDGET_SIZES } from '../../constants/widget';
import { buildTimeline } from '../../services/widget/timeline';
import type { WidgetTimeline } from '../../services/widget/widget';
import { useDatabase, useSetting } from '../root/appContext';
import { useFormatter } from '../root/LocaleProvider';
import { useClockValue } from '../root/useClockValue';
import { Column } from '../ui/Layout';
import { Text } from '../ui/Text';
import { createThemedStyles } from '../ui/theme';
import { useElementSize } from '../ui/useElementSize';
import { WidgetView } from './WidgetView';

function usePreviewTimeline(): WidgetTimeline {
  const formatter = useFormatter();
  const selections = useStore(useDatabase().selections);
  const eventOverride = useSetting('eventOverride');
  const dayStartMs = useClockValue((nowMs) => Math.floor(nowMs / MS_PER_DAY) * MS_PER_DAY);
  return useMemo(
    () => buildTimeline({ formatter, selections, eventOverride }, dayStartMs),
    [formatter, selections, eventOverride, dayStartMs],
  );
}

/** The three sizes for the selected place, each with its gallery name and description. */
export function WidgetPreviews() {
  const { t } = useFormatter();
  const styles = useStyles();
  const timeline = usePreviewTimeline();
  const [{ width }, handleLayout] = useElementSize();
  const maxWidth = width > 0 ? width - 2 * SPACING.sm : Infinity;
  return (
    <Column gap="xl" style={styles.wallpaper} onLayout={handleLayout}>
      {WIDGET_SIZES.map((size) => (
        <Column key={size} align="center" gap="sm">
          <WidgetView timeline={timeline} size={size} maxWidth={maxWidth} />
          <Column style={styles.caption}>
            <Text variant="bodyStrong" isCentered>
              {t(`widget.size.${size}.name`)}
            </Text>
            <Text variant="caption" color="muted" isCentered>
              {t(`widget.size.${size}.description`)}
            </Text>
          </Column>
        </Column>
      ))}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  wallpaper: {
    overflow: 'hidden',
    paddingVertical: SPACING.xl,
    borderRadius: RADII.card,
    backgroundColor: colors.line,
  },
  caption: { alignSelf: 'stretch', paddingHorizontal: SPACING.md },
}));
