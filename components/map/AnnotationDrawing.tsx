import { Circle, G, Text } from 'react-native-svg';

import { LABEL_FONTS, MARKER_KINDS } from '../../constants/map';
import { TOWN_DOT_RADIUS, type Annotations } from '../../services/map/annotations';
import type { MapLabel } from '../../services/map/labelShapes';
import { MarkerGlyphs } from './MarkerGlyphs';
import { useMapColors } from './useMapColors';

/** From the middle of a capital letter down to the baseline. */
const BASELINE_OFFSET_EM = 0.36;

/** The text is drawn twice, because react-native-svg cannot paint a stroke under its fill. */
export function LabelDrawing({ label }: { label: MapLabel }) {
  const colors = useMapColors();
  const { kind, text, point, anchor, rotationDeg } = label;
  const font = LABEL_FONTS[kind];
  const textProps = { ...font, textAnchor: anchor, y: BASELINE_OFFSET_EM * font.fontSize };
  return (
    <G transform={`translate(${point[0]} ${point[1]}) rotate(${rotationDeg})`}>
      <Text
        {...textProps}
        fill="none"
        stroke={colors.halo}
        strokeWidth={3}
        strokeOpacity={0.8}
        strokeLinejoin="round"
      >
        {text}
      </Text>
      <Text {...textProps} fill={colors.labels[kind]} testID="map-label">
        {text}
      </Text>
    </G>
  );
}

export function AnnotationDrawing({ annotations }: { annotations: Annotations }) {
  const colors = useMapColors();
  const { towns, markers, labels } = annotations;
  return (
    <>
      {towns.map(({ point: [x, y] }, index) => (
        <Circle key={index} cx={x} cy={y} r={TOWN_DOT_RADIUS} fill={colors.labels.town} />
      ))}
      {MARKER_KINDS.map((kind) => (
        <MarkerGlyphs
          key={kind}
          kind={kind}
          points={markers.filter((marker) => marker.kind === kind).map(({ point }) => point)}
        />
      ))}
      {labels.map((label, index) => (
        <LabelDrawing key={index} label={label} />
      ))}
    </>
  );
}
