import type { TileMap } from '../../services/map/tileMap';
import { createDevStore } from '../devStore';

export const TILE_MAP_MODES = ['noKey', 'noTiles'] as const;

export const tileMapStore = createDevStore<{ mode: (typeof TILE_MAP_MODES)[number] }>('tileMap', {
  mode: 'noKey',
});

/** Never calls `onTilesLoaded`, like a keyed map with no signal. */
const StalledTileMap: TileMap = () => null;

export function getDevTileMap(): TileMap | null {
  return tileMapStore.getState().mode === 'noKey' ? null : StalledTileMap;
}
