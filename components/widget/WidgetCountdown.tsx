import { padTwoDigits } from '../../services/i18n/timeFormats';
import type { WidgetSnapshot } from '../../services/widget/widget';
import { useRemainingTime } from '../eclipse/useCountdown';
import { Column, Row } from '../ui/Layout';
import { WidgetText } from './WidgetText';

/** The format of the systems' own timers: "4:07" or "1:04:07". */
function Timer({ targetMs, size }: { targetMs: number; size: number }) {
  const { days, hours, minutes, seconds } = useRemainingTime(targetMs);
  const totalHours = 24 * days + hours;
  const leadingUnits = totalHours > 0 ? `${totalHours}:${padTwoDigits(minutes)}` : minutes;
  return (
    <WidgetText size={size} font="semibold" testID="widget-value">
      {`${leadingUnits}:${padTwoDigits(seconds)}`}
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
