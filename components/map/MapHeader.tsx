import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Info from 'lucide-react-native/icons/info';
import Layers from 'lucide-react-native/icons/layers';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useState } from 'react';
import { View } from 'react-native';

import type { EventId } from '../../constants/eclipses';
import { MIN_TOUCH_SIZE, SPACING } from '../../constants/theme';
import { useFormatter } from '../root/LocaleProvider';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { createThemedStyles } from '../ui/theme';
import { useGoBack } from '../ui/useGoBack';
import { LegendSheet } from './Legend';
import type { TileStatus } from './useTileStatus';

const TILE_BUTTONS = {
  noKey: null,
  loading: null,
  loaded: { icon: Layers, labelKey: 'map.useBundled' },
  off: { icon: Layers, labelKey: 'map.useTiles' },
  timedOut: { icon: RotateCw, labelKey: 'common.retry' },
} as const;

interface Props {
  eventId: EventId;
  tileStatus: TileStatus;
  onToggleTiles: () => void;
}

export function MapHeader({ eventId, tileStatus, onToggleTiles }: Props) {
  const { t, formatEventDate } = useFormatter();
  const styles = useStyles();
  const goBack = useGoBack();
  const [isLegendOpen, setIsLegendOpen] = useState(false);
  const tileButton = TILE_BUTTONS[tileStatus];
  return (
    <Row gap="sm" align="flex-start" style={styles.header}>
      <IconButton icon={ChevronLeft} label={t('common.back')} onPress={goBack} />
      <View aria-live="polite" style={styles.title}>
        {tileStatus === 'timedOut' ? (
          <>
            <Text variant="captionStrong" color="accent">
              {t('map.unavailable.title')}
            </Text>
            <Text variant="footnote" color="muted">
              {t('map.unavailable.body')}
            </Text>
          </>
        ) : (
          <>
            <Text variant="captionStrong" role="heading">
              {t('map.title')}
            </Text>
            <Text variant="footnote" color="muted">
              {formatEventDate(eventId, 'short')}
            </Text>
          </>
        )}
      </View>
      {tileButton && (
        <IconButton icon={tileButton.icon} label={t(tileButton.labelKey)} onPress={onToggleTiles} />
      )}
      <IconButton icon={Info} label={t('map.legend.title')} onPress={() => setIsLegendOpen(true)} />
      {isLegendOpen && <LegendSheet onClose={() => setIsLegendOpen(false)} />}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { pointerEvents: 'box-none' },
  title: {
    flexShrink: 1,
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    marginRight: 'auto',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    backgroundColor: colors.card,
    borderColor: colors.line,
    borderWidth: 1,
    borderRadius: MIN_TOUCH_SIZE / 2,
  },
}));
