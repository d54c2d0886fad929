import Svg, { Circle, Line, Path, Rect } from 'react-native-svg';

import type { ForecastHour } from '../../database/forecast';
import type { VisibleCircumstances } from '../../services/eclipse';
import { useChartColors } from './useChartColors';

export const PLOT_HEIGHT = 104;
/** Keeps the dots at 0% and 100% inside the drawing. */
const INSET = 5;

function getY(cloudPct: number): number {
  return INSET + (1 - cloudPct / 100) * (PLOT_HEIGHT - 2 * INSET);
}

interface Point {
  x: number;
  y: number;
}

/** Joins adjacent points with curves that do not overshoot. A null point leaves a gap. */
function buildPaths(points: (Point | null)[]): { line: string; area: string } {
  const paths = { line: '', area: '' };
  points.forEach((end, index) => {
    const start = points[index - 1];
    if (!start || !end) return;
    const middleX = (start.x + end.x) / 2;
    const curve = `M${start.x} ${start.y}C${middleX} ${start.y} ${middleX} ${end.y} ${end.x} ${end.y}`;
    paths.line += curve;
    paths.area += `${curve}V${getY(0)}H${start.x}Z`;
  });
  return paths;
}

interface Props {
  hours: ForecastHour[];
  circumstances: VisibleCircumstances;
  width: number;
  getX: (timeMs: number) => number;
}

/** Total cloud on a 0..100% scale, over a band from C1 to C4 with a line at each contact. */
export function HourlyCloudPlot({ hours, circumstances, width, getX }: Props) {
  const colors = useChartColors();
  const { c1, c4, milestones } = circumstances;
  const points = hours.map(({ timeMs, cloudTotalPct }) =>
    cloudTotalPct === null ? null : { x: getX(timeMs), y: getY(cloudTotalPct) },
  );
  const { line, area } = buildPaths(points);
  return (
    <Svg width={width} height={PLOT_HEIGHT}>
      <Rect
        x={getX(c1)}
        y={getY(100)}
        width={getX(c4) - getX(c1)}
        height={getY(0) - getY(100)}
        fill={colors.accentFill}
        fillOpacity={0.13}
      />
      {[0, 50, 100].map((percent) => (
        <Line key={percent} x2={width} y1={getY(percent)} y2={getY(percent)} stroke={colors.line} />
      ))}
      <Path d={area} fill={colors.cloud} fillOpacity={0.45} />
      {milestones.map(({ id, timeMs }) => (
        <Line
          key={id}
          x1={getX(timeMs)}
          x2={getX(timeMs)}
          y2={getY(0)}
          stroke={colors.highlight}
          strokeDasharray={id === 'c1' || id === 'c4' ? '3 3' : undefined}
        />
      ))}
      <Path d={line} fill="none" stroke={colors.text} strokeWidth={1.5} />
      {points.map(
        (point) =>
          point && <Circle key={point.x} cx={point.x} cy={point.y} r={3} fill={colors.text} />,
      )}
    </Svg>
  );
}
