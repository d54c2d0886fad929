import { useId, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Line, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { SKYLINE_COLORS } from '../../constants/skylineColors';
import { SKY_COLORS, THEMES } from '../../constants/theme';
import type { Observation } from '../../services/places/observation';
import { getSkyline } from '../../services/skyline/skyline';
import { layOutSkylineChart, type SkylineChart } from '../../services/skyline/skylineChart';
import { MilestoneGlyph } from '../eclipse/MilestoneGlyph';
import { ThemeContext } from '../ui/theme';
import type { Size } from '../ui/useElementSize';
import { SkylineLabels } from './SkylineLabels';

const LINE_COLOR = THEMES.night.muted;
const MARKER_BOX_SIZE = 32;
/** Leaves a trace of a Sun that is behind the terrain. */
const GROUND_OPACITY = 0.7;

function SkyLayer({ chart, width, height }: Size & { chart: SkylineChart }) {
  const gradientId = useId();
  return (
    <>
      <Defs>
        <LinearGradient
          id={gradientId}
          gradientUnits="userSpaceOnUse"
          x1={0}
          y1={0}
          x2={0}
          y2={chart.horizonY}
        >
          <Stop offset={0} stopColor={SKYLINE_COLORS.zenith} />
          <Stop offset={0.55} stopColor={SKY_COLORS.twilight} />
          <Stop offset={0.8} stopColor={SKYLINE_COLORS.lowSky} />
          <Stop offset={1} stopColor={SKYLINE_COLORS.horizon} />
        </LinearGradient>
      </Defs>
      <Rect width={width} height={height} fill={`url(#${gradientId})`} />
      {chart.gridLines.map(({ y }) => (
        <Line key={y} x2={width} y1={y} y2={y} stroke={LINE_COLOR} strokeOpacity={0.16} />
      ))}
      <Path
        d={chart.trackPath}
        fill="none"
        stroke={SKY_COLORS.sun}
        strokeWidth={1.5}
        strokeDasharray="1 5"
        strokeLinecap="round"
      />
    </>
  );
}

/** The Sun's track and contacts, between a sky layer and the terrain that can cover them. */
export function SkylineDrawing({
  observation,
  width,
  height,
}: Size & { observation: Observation }) {
  const chart = useMemo(
    () => layOutSkylineChart(observation, width, height),
    [observation, width, height],
  );
  const skyline = getSkyline(observation);
  const groundPath = `${chart.skylinePath}V${height}H0Z`;
  const groundColor = skyline?.isOverOpenSea ? SKYLINE_COLORS.sea : SKY_COLORS.ground;
  return (
    <ThemeContext value="night">
      <Svg width={width} height={height}>
        <SkyLayer chart={chart} width={width} height={height} />
        <Path d={groundPath} fill={groundColor} />
      </Svg>
      {chart.markers.map(({ x, y, milestone, isPeak }) => (
        <View key={milestone.id} style={[styles.marker, { left: x, top: y }]}>
          {/* A peak at sunrise or sunset is drawn as the eclipsed Sun, not as an icon. */}
          <MilestoneGlyph
            observation={observation}
            milestone={isPeak ? { ...milestone, id: 'max' } : milestone}
          />
        </View>
      ))}
      <View style={StyleSheet.absoluteFill}>
        <Svg width={width} height={height}>
          <Path d={groundPath} fill={groundColor} fillOpacity={GROUND_OPACITY} />
          <Path
            d={chart.skylinePath}
            fill="none"
            stroke={LINE_COLOR}
            strokeLinejoin="round"
            strokeDasharray={skyline ? undefined : '4 4'}
          />
          <SkylineLabels observation={observation} chart={chart} height={height} />
        </Svg>
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  marker: {
    position: 'absolute',
    width: MARKER_BOX_SIZE,
    height: MARKER_BOX_SIZE,
    margin: -MARKER_BOX_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
