import type { WidgetSnapshot } from '../../services/widget/widget';
import { useTimerText } from '../eclipse/useCountdown';
import { Column, Row } from '../ui/Layout';
import { WidgetText } from './WidgetText';

function Timer({ targetMs, size }: { targetMs: number; size: number }) {
  return (
    <WidgetText size={size} font="semibold" testID="widget-value">
      {useTimerText(targetMs)}
    </WidgetText>
  );
}

export function WidgetCountdown({
  snapshot,
  isSmall,
}: {
  snapshot: WidgetSnapshot;
  isSmall: boolean;
}) {
  const { timer } = snapshot;
  const figureSize = isSmall ? 28 : 34;
  return (
    <Column>
      <WidgetText size={12} color="muted">
        {timer?.label ?? snapshot.phaseLabel}
      </WidgetText>
      {timer ? (
        <Timer targetMs={timer.targetMs} size={figureSize} />
      ) : (
        <Row align="baseline" gap="xs">
          <WidgetText size={figureSize} font="semibold" testID="widget-value">
            {snapshot.value}
          </WidgetText>
          <WidgetText size={14} font="semibold">
            {snapshot.unit}
          </WidgetText>
        </Row>
      )}
      <WidgetText size={16} font="semibold" maxLines={2}>
        {snapshot.message}
      </WidgetText>
    </Column>
  );
}
