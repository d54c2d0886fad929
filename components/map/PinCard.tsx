import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Equal from 'lucide-react-native/icons/equal';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { getPinReadout, type PinGain } from '../../services/map/pinReadout';
import type { Observation } from '../../services/places/observation';
import { getSavedSpotId } from '../../services/savedSpots/savedPlace';
import { VerdictBadges } from '../eclipse/VerdictBadges';
import { useFormatter } from '../root/LocaleProvider';
import { SaveSpotSheet } from '../savedSpots/SaveSpotSheet';
import { useOpenSpot } from '../spotDetail/useOpenSpot';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Layout';
import { StatGrid } from '../ui/StatGrid';
import { Text } from '../ui/Text';
import { useIsNarrowWindow } from '../ui/useIsNarrowWindow';
import { MapCard } from './MapCard';

const TREND_STYLES = {
  gain: { icon: TrendingUp, color: 'positive' },
  loss: { icon: TrendingDown, color: 'muted' },
  same: { icon: Equal, color: 'muted' },
} as const;

function GainRow({ gain }: { gain: PinGain }) {
  const { icon, color } = TREND_STYLES[gain.trend];
  return (
    <Row gap="sm" testID="pin-gain">
      <Icon icon={icon} size={16} color={color} />
      <Text variant="caption" color={color}>
        {gain.text}
      </Text>
    </Row>
  );
}

interface Props {
  pin: Observation;
  selection: Observation | null;
  onRemove: () => void;
}

export function PinCard({ pin, selection, onRemove }: Props) {
  const formatter = useFormatter();
  const { t } = formatter;
  const openSpot = useOpenSpot();
  const [isSaving, setIsSaving] = useState(false);
  const { eventId, place, circumstances } = pin;
  const { title, subtitle, stats, gain } = getPinReadout(formatter, pin, selection);
  const isNarrow = useIsNarrowWindow();
  const isSaved = getSavedSpotId(place) !== null;
  const detailsAction = { label: t('map.pin.details'), onPress: () => openSpot(eventId, place) };
  const actions = (
    <Row gap="sm">
      {!isSaved && (
        <View style={styles.mainAction}>
          <Button label={t('savedSpots.save')} onPress={() => setIsSaving(true)} />
        </View>
      )}
      {isNarrow && !isSaved ? (
        <IconButton icon={ChevronRight} {...detailsAction} />
      ) : (
        <View style={styles.action}>
          <Button variant="secondary" {...detailsAction} />
        </View>
      )}
    </Row>
  );
  return (
    <>
      <MapCard footer={actions} testID="pin-card">
        <Row gap="sm" align="flex-start">
          <Column isFlexible>
            <Text variant="heading" role="heading" numberOfLines={1}>
              {title}
            </Text>
            <Text variant="footnote" color="muted">
              {subtitle}
            </Text>
          </Column>
          <View style={styles.closeButton}>
            <IconButton icon={X} variant="plain" label={t('map.pin.remove')} onPress={onRemove} />
          </View>
        </Row>
        <VerdictBadges circumstances={circumstances} />
        <Row isWrapping align="flex-start" style={styles.stats}>
          {stats.map((stat, index) => (
            <View key={index} style={styles.stat}>
              <StatGrid stats={[stat]} />
            </View>
          ))}
        </Row>
        {gain && <GainRow gain={gain} />}
      </MapCard>
      {isSaving && (
        <SaveSpotSheet eventId={eventId} place={place} onClose={() => setIsSaving(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  closeButton: { marginTop: -SPACING.sm, marginRight: -SPACING.md },
  // Fixed columns keep the figures from reflowing while the pin is dragged.
  stats: { rowGap: SPACING.xs },
  stat: { width: '50%' },
  mainAction: { flexGrow: 2, flexShrink: 1 },
  action: { flexGrow: 1 },
});
