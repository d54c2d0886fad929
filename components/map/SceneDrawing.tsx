import { Fragment, memo } from 'react';
import { G, Path } from 'react-native-svg';

import type { Scene } from '../../services/map/scene';
import { useMapColors } from './useMapColors';

/** The base map and the overlays, for an Svg on a sea-coloured background. */
export const SceneDrawing = memo(function SceneDrawing({ scene }: { scene: Scene }) {
  const colors = useMapColors();
  return (
    <G fill="none" strokeLinejoin="round">
      <Path d={scene.land} fill={colors.land} />
      <Path d={scene.rivers} stroke={colors.river} strokeWidth={1} />
      <Path d={scene.lakes} fill={colors.sea} fillRule="evenodd" />
      <Path d={scene.borders} stroke={colors.border} strokeWidth={0.8} />
      <Path d={scene.sea} fill={colors.sea} fillRule="evenodd" />
      <Path d={scene.coast} stroke={colors.coast} strokeWidth={0.7} />
      {scene.overlays.map(({ kind, value, fillPath, strokePath }) => {
        const { fill, stroke, strokeWidth, dashPattern } = colors.overlays[kind];
        return (
          <Fragment key={`${kind}:${value}`}>
            {fill !== undefined && <Path d={fillPath} fill={fill} />}
            <Path
              d={strokePath}
              stroke={stroke}
              strokeWidth={strokeWidth}
              strokeDasharray={dashPattern}
              testID={`overlay-${kind}`}
            />
          </Fragment>
        );
      })}
    </G>
  );
});
