import { memo } from 'react';

import { useServices } from '../root/appContext';
import { BundledMap } from './BundledMap';
import type { MapModel } from './mapModel';
import { StreetMap } from './StreetMap';
import type { TileStatus } from './useTileStatus';

interface Props {
  model: MapModel;
  tileStatus: TileStatus;
  onTilesLoaded: () => void;
}

/** The bundled map covers the tile map until its tiles have arrived. */
export const MapSurface = memo(function MapSurface({ model, tileStatus, onTilesLoaded }: Props) {
  const { tileMap } = useServices();
  return (
    <>
      {tileMap && (tileStatus === 'loading' || tileStatus === 'loaded') && (
        <StreetMap model={model} tileMap={tileMap} onTilesLoaded={onTilesLoaded} />
      )}
      {tileStatus !== 'loaded' && <BundledMap model={model} />}
    </>
  );
});
