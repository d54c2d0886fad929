import { clamp } from '../../../services/math/clamp';
import type { Size } from '../../ui/useElementSize';

export const GROUND_HEIGHT = 36;
const SCENE_HEIGHT_FRACTION = 0.58;
/** Room below the scene for the glasses banner and the countdown. */
const MIN_PANEL_HEIGHT = 270;
const MIN_SKY_HEIGHT = 96;
const MIN_SUN_RADIUS = 34;
const MAX_SUN_RADIUS = 120;

/** In points, from the scene's top left corner. */
export interface SceneLayout extends Size {
  horizonY: number;
  /** The centre of a high Sun. */
  sunY: number;
  sunRadius: number;
}

export function getSceneLayout(screen: Size, headerHeight: number): SceneLayout {
  const height = Math.round(
    Math.max(
      headerHeight + MIN_SKY_HEIGHT + GROUND_HEIGHT,
      Math.min(screen.height * SCENE_HEIGHT_FRACTION, screen.height - MIN_PANEL_HEIGHT),
    ),
  );
  const horizonY = height - GROUND_HEIGHT;
  const skyHeight = horizonY - headerHeight;
  return {
    width: screen.width,
    height,
    horizonY,
    sunY: Math.round(headerHeight + skyHeight * 0.44),
    sunRadius: Math.round(
      clamp(skyHeight / 4.4, MIN_SUN_RADIUS, Math.min(screen.width / 5, MAX_SUN_RADIUS)),
    ),
  };
}
