import { memo, useId } from 'react';
import Svg, { Defs, Line, LinearGradient, Polygon, Stop } from 'react-native-svg';

import { HORIZON_COLORS } from '../../constants/horizonColors';
import {
  getSunImage,
  listSequenceImages,
  projectPoint,
  type SkyProjection,
} from '../../services/horizon/skyWindow';
import type { HorizonTarget } from '../../services/horizon/target';
import type { Observation } from '../../services/places/observation';
import { getSkyline, type Skyline } from '../../services/skyline/skyline';
import { useColors, useThemeName } from '../ui/theme';
import { SunDisk } from './SunDisk';

const TARGET_RADIUS = 14;
const SEQUENCE_RADIUS = 7.5;

function SkylineSilhouette({
  skyline,
  projection,
}: {
  skyline: Skyline;
  projection: SkyProjection;
}) {
  const fadeId = useId();
  const color = HORIZON_COLORS[useThemeName()].skyline;
  const { anglesDeg, stepDeg } = skyline;
  const halfSpanDeg = ((anglesDeg.length - 1) / 2) * stepDeg;
  const outline = [
    { offsetDeg: -halfSpanDeg, altitudeDeg: 0 },
    ...anglesDeg.map((altitudeDeg, index) => ({
      offsetDeg: index * stepDeg - halfSpanDeg,
      altitudeDeg,
    })),
    { offsetDeg: halfSpanDeg, altitudeDeg: 0 },
  ].map((point) => projectPoint(projection, point));
  return (
    <>
      <Defs>
        {/* The terrain is unknown beyond the profile, so it fades out instead of ending. */}
        <LinearGradient id={fadeId}>
          <Stop offset={0} stopColor={color} stopOpacity={0} />
          <Stop offset={0.2} stopColor={color} stopOpacity={0.85} />
          <Stop offset={0.8} stopColor={color} stopOpacity={0.85} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Polygon points={outline.map(({ x, y }) => `${x},${y}`).join(' ')} fill={`url(#${fadeId})`} />
    </>
  );
}

interface Props {
  observation: Observation;
  target: HorizonTarget;
  projection: SkyProjection;
}

/** The eclipse along the Sun's real path, behind the terrain where it is known. */
export const EclipseSequence = memo(function EclipseSequence({
  observation,
  target,
  projection,
}: Props) {
  const colors = useColors();
  const skyline = getSkyline(observation);
  const targetImage = getSunImage(observation, projection, target.milestone.timeMs);
  return (
    <Svg width={projection.width} height={projection.horizonY}>
      <Line
        x1={targetImage.x}
        y1={projection.horizonY}
        x2={targetImage.x}
        y2={targetImage.y + TARGET_RADIUS}
        stroke={colors.accent}
        strokeDasharray="2 4"
      />
      {listSequenceImages(observation, target, projection).map((image, index) => (
        <SunDisk key={index} {...image} radius={SEQUENCE_RADIUS} />
      ))}
      <SunDisk {...targetImage} radius={TARGET_RADIUS} />
      {skyline && <SkylineSilhouette skyline={skyline} projection={projection} />}
    </Svg>
  );
});
