import { useId } from 'react';
import { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { useChartColors } from './useChartColors';

interface PlotPoint {
  x: number;
  y: number;
  /** True when data is missing between the previous point and this one. */
  followsGap: boolean;
}

function buildPaths(points: PlotPoint[], baselineY: number) {
  const paths = { line: '', area: '', gaps: '' };
  points.forEach((end, index) => {
    const start = points[index - 1];
    if (!start) return;
    const segment = `M${start.x} ${start.y}L${end.x} ${end.y}`;
    if (end.followsGap) {
      paths.gaps += segment;
    } else {
      paths.line += segment;
      paths.area += `${segment}V${baselineY}H${start.x}Z`;
    }
  });
  return paths;
}

/** An SVG line with a filled area below it. It is dotted and unfilled across a gap. */
export function CloudArea({ points, baselineY }: { points: PlotPoint[]; baselineY: number }) {
  const colors = useChartColors();
  const gradientId = useId();
  const { line, area, gaps } = buildPaths(points, baselineY);
  const stroke = { fill: 'none', strokeWidth: 1.5, strokeLinecap: 'round' } as const;
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset={0} stopColor={colors.cloud} stopOpacity={0.8} />
          <Stop offset={1} stopColor={colors.cloud} stopOpacity={0.2} />
        </LinearGradient>
      </Defs>
      <Path d={area} fill={`url(#${gradientId})`} />
      <Path d={gaps} {...stroke} stroke={colors.muted} strokeDasharray="0.5 4" />
      <Path d={line} {...stroke} stroke={colors.text} />
    </>
  );
}
