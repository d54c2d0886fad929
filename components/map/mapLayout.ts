import { MIN_TOUCH_SIZE, SPACING } from '../../constants/theme';
import type { Bounds } from '../../database/bundled/mapGeometry';
import type { ViewSize } from '../../services/map/camera';

export const MARGIN = SPACING.md;
export const CONTROL_GAP = SPACING.sm;
/** The panel never reaches the centre of the view, where "Drop a pin" puts the pin. */
export const MAX_PANEL_FRACTION = 0.5;

export const MAX_PANEL_WIDTH = 460;

const CAMERA_BUTTON_COUNT = 4;

export interface MapLayout {
  panelHeight: number;
  /** The header, the camera buttons and the panel. */
  controlBoxes: Bounds[];
  /** The rectangle between them. */
  clearArea: Bounds;
}

export function getMapLayout(
  { width, height }: ViewSize,
  topInset: number,
  panelHeight: number,
): MapLayout {
  const headerBottom = topInset + MARGIN + MIN_TOUCH_SIZE;
  const buttonsLeft = width - MARGIN - MIN_TOUCH_SIZE;
  const buttonsBottom = headerBottom + CAMERA_BUTTON_COUNT * (CONTROL_GAP + MIN_TOUCH_SIZE);
  const panelTop = height - panelHeight;
  return {
    panelHeight,
    controlBoxes: [
      [0, 0, width, headerBottom],
      [buttonsLeft, headerBottom, width, buttonsBottom],
      [0, panelTop, MAX_PANEL_WIDTH, height],
    ],
    clearArea: [MARGIN, headerBottom + MARGIN, buttonsLeft - MARGIN, panelTop - MARGIN],
  };
}
