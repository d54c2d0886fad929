import { View } from 'react-native';
import { Circle } from 'react-native-svg';

import { SKY_COLORS, THEMES } from '../../../constants/theme';
import { getSkyGeometry } from '../../../services/eclipse';
import type { Observation } from '../../../services/places/observation';
import { HorizonBand, Stars } from './Atmosphere';
import type { SceneLayout } from './sceneLayout';
import { RadialShape, SolarCanvas } from './SunShapes';

/** Leaves room for both disks side by side. */
const DIAGRAM_SCALE = 0.72;

interface Props {
  layout: SceneLayout;
  observation: Observation;
  contact: 'c1' | 'c4';
}

/** Outside the eclipse: where the Moon touches the Sun at `contact`, or why there is no eclipse. */
export function StillScene({
  layout,
  observation: { eventId, place, circumstances },
  contact,
}: Props) {
  const contactMs = circumstances[contact];
  if (contactMs === null && !circumstances.isSunUpAtMax) {
    return (
      <>
        <HorizonBand kind="twilight" layout={layout} />
        <Stars layout={layout} />
      </>
    );
  }

  const moon = contactMs === null ? null : getSkyGeometry(eventId, place, contactMs);
  const sunRadius = Math.round(layout.sunRadius * DIAGRAM_SCALE);
  // The point of contact is at the centre of the sky.
  const left = layout.width / 2 - ((moon?.moonX ?? 0) * sunRadius) / 2;
  const top = layout.sunY - ((moon?.moonY ?? 0) * sunRadius) / 2;
  return (
    <>
      <HorizonBand kind="twilight" layout={layout} />
      <View style={{ position: 'absolute', left, top }}>
        <RadialShape kind="glow" sunRadius={sunRadius} />
        <RadialShape kind="sun" sunRadius={sunRadius} />
        {moon && (
          <SolarCanvas sunRadius={sunRadius} extent={3.3}>
            <Circle
              cx={moon.moonX}
              cy={moon.moonY}
              r={moon.moonRadius}
              fill={SKY_COLORS.moon}
              stroke={THEMES.night.muted}
              strokeWidth={1 / sunRadius}
              strokeDasharray={[0.05, 0.07]}
            />
          </SolarCanvas>
        )}
      </View>
    </>
  );
}
