import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import type { Turn } from '../../services/horizon/aim';
import { getHandMeasure, type HorizonTarget } from '../../services/horizon/target';
import type { Formatter } from '../../services/i18n/formatter';
import { useFormatter } from '../root/LocaleProvider';
import { Column } from '../ui/Layout';
import { Text } from '../ui/Text';

function formatInstruction(
  { t, formatDirection }: Formatter,
  target: HorizonTarget,
  turn: Turn | null,
): string {
  if (turn) return t(`horizon.turn.${turn}`);
  if (target.kind === 'overhead') return t('horizon.overhead');
  return t('horizon.face', { direction: formatDirection(target.azimuthDeg) });
}

function formatHeight(
  { t, formatNumber }: Formatter,
  { kind, altitudeDeg }: HorizonTarget,
): string {
  if (kind !== 'raised') return t(`horizon.height.${kind}`);
  const { unit, count } = getHandMeasure(altitudeDeg);
  return t(`horizon.height.${unit}`, { count, amount: formatNumber(count, 1) });
}

export function HorizonHeadline({ target, turn }: { target: HorizonTarget; turn: Turn | null }) {
  const formatter = useFormatter();
  const instruction = formatInstruction(formatter, target, turn);

  useEffect(() => {
    if (turn) AccessibilityInfo.announceForAccessibility(instruction);
  }, [instruction, turn]);

  return (
    <Column>
      <Text
        variant="title"
        color={turn === 'aligned' ? 'positive' : 'accent'}
        testID="horizon-instruction"
      >
        {instruction}
      </Text>
      <Text color="muted">{formatHeight(formatter, target)}</Text>
    </Column>
  );
}
