import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { MARKER_KINDS, type MarkerKind } from '../../constants/map';
import type { TextVariant } from '../../constants/theme';
import { Card } from '../ui/Card';
import { Row } from '../ui/Layout';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { MarkerIcon } from './MarkerGlyphs';
import { useMapColors } from './useMapColors';

const LINE_KINDS = ['band', 'centralLine', 'duration', 'coverage', 'partialLimit'] as const;

const MARKER_LABEL_KEYS = {
  selected: 'map.legend.selected',
  saved: 'map.legend.saved',
  best: 'rating.badge.best',
  great: 'rating.badge.great',
} as const;

interface Props<Kind> {
  kind: Kind;
  variant?: TextVariant;
}

export function LineLegendItem({ kind, variant }: Props<(typeof LINE_KINDS)[number]>) {
  const { t } = useTranslation();
  const { fill, stroke, strokeWidth, dashPattern } = useMapColors().overlays[kind];
  return (
    <Row gap="sm">
      <View aria-hidden>
        <Svg width={24} height={24}>
          {kind === 'band' && <Path d="M3 6h18v12H3z" fill={fill} />}
          <Path
            d={kind === 'band' ? 'M3 6h18M3 18h18' : 'M3 12h18'}
            stroke={stroke}
            strokeWidth={strokeWidth}
            strokeDasharray={dashPattern}
          />
        </Svg>
      </View>
      <Text variant={variant}>{t(`map.legend.${kind}`)}</Text>
    </Row>
  );
}

export function MarkerLegendItem({ kind, variant }: Props<MarkerKind>) {
  const { t } = useTranslation();
  return (
    <Row gap="sm">
      <View aria-hidden>
        <MarkerIcon kind={kind} />
      </View>
      <Text variant={variant}>{t(MARKER_LABEL_KEYS[kind])}</Text>
    </Row>
  );
}

export function LegendSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  return (
    <Sheet title={t('map.legend.title')} onClose={onClose}>
      <Card>
        {LINE_KINDS.map((kind) => (
          <LineLegendItem key={kind} kind={kind} />
        ))}
      </Card>
      <Card>
        {MARKER_KINDS.map((kind) => (
          <MarkerLegendItem key={kind} kind={kind} />
        ))}
      </Card>
      <Text variant="caption" color="muted">
        {t('map.legend.note')}
      </Text>
    </Sheet>
  );
}
