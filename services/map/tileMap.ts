import type { ComponentType, ReactElement } from 'react';

import type { ThemeName } from '../../constants/theme';
import type { PathOverlay } from '../../database/bundled/pathOverlays';
import type { Coordinates } from '../geo/sphere';
import type { Camera } from './camera';

/** A marker or label, drawn centred on `coordinates`. */
export interface TileMapSymbol {
  /** Must change whenever `content` looks different, because the map keeps a bitmap of it. */
  key: string;
  coordinates: Coordinates;
  content: ReactElement;
  onPress?: () => void;
}

export interface TileMapProps {
  /** The map moves to a camera that it did not report itself. */
  camera: Camera;
  themeName: ThemeName;
  overlays: PathOverlay[];
  symbols: TileMapSymbol[];
  pin: Coordinates | null;
  /** The covered height at the bottom, which the provider's logo must stay above. */
  bottomInset: number;
  onTilesLoaded: () => void;
  onCameraChange: (camera: Camera) => void;
  onPinDrag: (coordinates: Coordinates) => void;
  /** Called for a long press and at the end of a drag. */
  onPinDrop: (coordinates: Coordinates) => void;
}

/** A map whose base is downloaded tiles. */
export type TileMap = ComponentType<TileMapProps>;
