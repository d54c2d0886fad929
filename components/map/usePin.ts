import { useCallback, useMemo, useState } from 'react';

import type { Place } from '../../database/place';
import type { Coordinates } from '../../services/geo/sphere';
import { createPointPlace } from '../../services/places/pointPlace';

/** `pin` changes only when a drag ends, so a drag re-renders the readout and not the map. */
export function usePin(initialPin: Place | null) {
  const [pin, setPin] = useState(initialPin);
  const [dragPosition, setDragPosition] = useState<Coordinates | null>(null);
  const draggedPin = useMemo(() => dragPosition && createPointPlace(dragPosition), [dragPosition]);

  const placePin = useCallback((place: Place | null) => {
    setPin(place);
    setDragPosition(null);
  }, []);

  return { pin, readoutPlace: draggedPin ?? pin, placePin, dragPin: setDragPosition };
}
