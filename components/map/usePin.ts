import { useCallback, useMemo, useState } from 'react';

import type { Place } from '../../database/place';
import type { Coordinates } from '../../services/geo/sphere';
import { resolvePinPlace } from '../../services/map/pinPlace';
import { createPointPlace } from '../../services/places/pointPlace';

/** `pin` changes only when a drag ends, so a drag re-renders the readout and not the map. */
export function usePin(initialPin: Place | null, savedPlaces: Place[]) {
  const [placedPin, setPlacedPin] = useState(initialPin);
  const pin = useMemo(
    () => placedPin && resolvePinPlace(placedPin, savedPlaces),
    [placedPin, savedPlaces],
  );
  const [dragPosition, setDragPosition] = useState<Coordinates | null>(null);
  const draggedPin = useMemo(() => dragPosition && createPointPlace(dragPosition), [dragPosition]);

  const placePin = useCallback((place: Place | null) => {
    setPlacedPin(place);
    setDragPosition(null);
  }, []);

  return { pin, readoutPlace: draggedPin ?? pin, placePin, dragPin: setDragPosition };
}
