import Svg, { Circle, Line, Rect } from 'react-native-svg';

import type { ForecastHour } from '../../database/forecast';
import type { VisibleCircumstances } from '../../services/eclipse';
import { CloudArea } from './CloudArea';
import { useChartColors } from './useChartColors';

export const PLOT_HEIGHT = 96;
/** Keeps the dots at 0% and 100% inside the drawing. */
const INSET = 5;

function getY(cloudPct: number): number {
  return INSET + (1 - cloudPct / 100) * (PLOT_HEIGHT - 2 * INSET);
}

interface Props {
  hours: ForecastHour[];
  circumstances: VisibleCircumstances;
  width: number;
  getX: (timeMs: number) => number;
}

/** Total cloud on a 0..100% scale, over the visible eclipse with a line at each milestone. */
export function HourlyCloudPlot({ hours, circumstances, width, getX }: Props) {
  const colors = useChartColors();
  const milestones = circumstances.milestones.filter(({ isVisible }) => isVisible);
  const startX = getX(milestones[0]!.timeMs);
  const endX = getX(milestones[milestones.length - 1]!.timeMs);
  const points = hours.flatMap(({ timeMs, cloudTotalPct }, index) => {
    const followsGap = hours[index - 1]?.cloudTotalPct === null;
    return cloudTotalPct === null ? [] : { x: getX(timeMs), y: getY(cloudTotalPct), followsGap };
  });
  return (
    <Svg width={width} height={PLOT_HEIGHT}>
      <Rect
        x={startX}
        y={getY(100)}
        width={endX - startX}
        height={getY(0) - getY(100)}
        fill={colors.accentFill}
        fillOpacity={0.12}
      />
      {[0, 50, 100].map((percent) => (
        <Line key={percent} x2={width} y1={getY(percent)} y2={getY(percent)} stroke={colors.line} />
      ))}
      <CloudArea points={points} baselineY={getY(0)} />
      {milestones.map(({ id, timeMs }) => (
        <Line
          key={id}
          x1={getX(timeMs)}
          x2={getX(timeMs)}
          y2={getY(0)}
          stroke={colors.sun}
          strokeDasharray={id === 'c1' || id === 'c4' ? '3 3' : undefined}
        />
      ))}
      {points.map(({ x, y }) => (
        <Circle key={x} cx={x} cy={y} r={3} fill={colors.text} />
      ))}
    </Svg>
  );
}
