import { clamp } from '../../../services/math/clamp';
import type { Size } from '../../ui/useElementSize';

export const GROUND_HEIGHT = 36;
const HEIGHT_FRACTIONS = { regular: 0.57, compact: 0.48 };
/** Room below the scene for the glasses banner and the countdown. */
const MIN_PANEL_HEIGHT = 300;
const MIN_REGULAR_WIDTH = 360;
const MIN_SKY_HEIGHT = 96;
const MIN_SUN_RADIUS = 34;
const MAX_SUN_RADIUS = 120;

/** In points, from the scene's top left corner. */
export interface SceneLayout extends Size {
  isNarrow: boolean;
  horizonY: number;
  /** The centre of a high Sun. */
  sunY: number;
  sunRadius: number;
}

export function getSceneLayout(
  screen: Size,
  headerHeight: number,
  size: keyof typeof HEIGHT_FRACTIONS,
): SceneLayout {
  const height = Math.round(
    Math.max(
      headerHeight + MIN_SKY_HEIGHT + GROUND_HEIGHT,
      Math.min(screen.height * HEIGHT_FRACTIONS[size], screen.height - MIN_PANEL_HEIGHT),
    ),
  );
  const horizonY = height - GROUND_HEIGHT;
  const skyHeight = horizonY - headerHeight;
  return {
    width: screen.width,
    height,
    isNarrow: screen.width < MIN_REGULAR_WIDTH,
    horizonY,
    sunY: Math.round(headerHeight + skyHeight * 0.44),
    sunRadius: Math.round(
      clamp(skyHeight / 4.4, MIN_SUN_RADIUS, Math.min(screen.width / 5, MAX_SUN_RADIUS)),
    ),
  };
}
