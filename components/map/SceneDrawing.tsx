import { memo } from 'react';
import { G, Path } from 'react-native-svg';

import type { Scene } from '../../services/map/scene';
import { useMapColors } from './useMapColors';

interface Props {
  scene: Scene;
  /** Thins the overlays' lines in a drawing that is displayed enlarged. */
  overlayScale?: number;
}

/** The base map and the overlays, for an Svg on a sea-coloured background. */
export const SceneDrawing = memo(function SceneDrawing({ scene, overlayScale = 1 }: Props) {
  const colors = useMapColors();
  const filledOverlays = scene.overlays.filter(({ fillPath }) => fillPath !== '');
  const band = filledOverlays.find(({ kind }) => kind === 'band');
  return (
    <G fill="none" strokeLinejoin="round">
      <Path d={scene.land} fill={colors.land} />
      {filledOverlays.map(({ kind, fillPath }, index) => (
        <Path key={index} d={fillPath} fill={colors.overlays[kind].fill} />
      ))}
      <Path d={scene.rivers} stroke={colors.river} strokeWidth={1} />
      <Path d={scene.lakes} fill={colors.sea} fillRule="evenodd" />
      <Path d={scene.borders} stroke={colors.border} strokeWidth={0.8} />
      <Path d={scene.sea} fill={colors.sea} fillRule="evenodd" />
      <Path d={scene.coast} stroke={colors.coast} strokeWidth={0.7} />
      {band && <Path d={band.fillPath} fill={colors.bandWash} />}
      {scene.overlays.map(({ kind, strokePath }, index) => (
        <Path
          key={`${kind}:${index}`}
          d={strokePath}
          stroke={colors.overlays[kind].stroke}
          strokeWidth={colors.overlays[kind].strokeWidth * overlayScale}
          strokeDasharray={colors.overlays[kind].dashPattern}
          testID={`overlay-${kind}`}
        />
      ))}
    </G>
  );
});
