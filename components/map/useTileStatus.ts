import { useCallback, useEffect, useState } from 'react';

import { REQUEST_TIMEOUT_MS } from '../../constants/limits';
import { useServices } from '../root/appContext';

/** `noKey` is a build with no tile map, and `off` is the user's choice of the bundled map. */
export type TileStatus = 'noKey' | 'loading' | 'loaded' | 'timedOut' | 'off';

/** The tile map reports no errors, so tiles that do not arrive in time count as unavailable. */
export function useTileStatus() {
  const { tileMap } = useServices();
  const [tileStatus, setTileStatus] = useState<TileStatus>(tileMap ? 'loading' : 'noKey');

  useEffect(() => {
    if (tileStatus !== 'loading') return;
    const timer = setTimeout(() => setTileStatus('timedOut'), REQUEST_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [tileStatus]);

  return {
    tileStatus,
    markTilesLoaded: useCallback(() => setTileStatus('loaded'), []),
    toggleTiles: () => setTileStatus(tileStatus === 'loaded' ? 'off' : 'loading'),
  };
}
