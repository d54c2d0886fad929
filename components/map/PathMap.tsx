import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { EventId } from '../../constants/eclipses';
import { SPACING } from '../../constants/theme';
import type { Place } from '../../database/place';
import type { ViewSize } from '../../services/map/camera';
import { getPlaceCamera, getWholePathCamera, revealPoint } from '../../services/map/framing';
import { unprojectPoint } from '../../services/map/projection';
import { getObservation } from '../../services/places/observation';
import { createPointPlace } from '../../services/places/pointPlace';
import { useSelectedPlace } from '../plans/useSelection';
import { useSavedPlaces } from '../savedSpots/useSavedPlaces';
import { useElementSize } from '../ui/useElementSize';
import { CameraControls } from './CameraControls';
import { HintCard } from './HintCard';
import { MapFooter } from './MapFooter';
import { MapHeader } from './MapHeader';
import {
  CONTROL_GAP,
  getMapLayout,
  MARGIN,
  MAX_PANEL_FRACTION,
  MAX_PANEL_WIDTH,
} from './mapLayout';
import type { MapModel } from './mapModel';
import { MapSurface } from './MapSurface';
import { PinCard } from './PinCard';
import { useMapMarkers } from './useMapMarkers';
import { usePin } from './usePin';
import { useTileStatus } from './useTileStatus';

interface Props {
  eventId: EventId;
  initialPin: Place | null;
  size: ViewSize;
}

export function PathMap({ eventId, initialPin, size }: Props) {
  const insets = useSafeAreaInsets();
  const [panelSize, handlePanelLayout] = useElementSize();
  const layout = useMemo(
    () => getMapLayout(size, insets.top, panelSize.height),
    [size, insets.top, panelSize.height],
  );
  const selectedPlace = useSelectedPlace(eventId);
  const savedPlaces = useSavedPlaces(eventId);
  const markers = useMapMarkers(eventId, selectedPlace, savedPlaces);
  const { pin, readoutPlace, placePin, dragPin } = usePin(initialPin, savedPlaces);
  const { tileStatus, markTilesLoaded, toggleTiles } = useTileStatus();
  const getCameraFor = (place: Place | null) =>
    place
      ? getPlaceCamera(eventId, place, size)
      : getWholePathCamera(eventId, size, layout.clearArea);
  const [camera, setCamera] = useState(() => getCameraFor(initialPin ?? selectedPlace));

  const model = useMemo((): MapModel => {
    function showPin(place: Place): void {
      placePin(place);
      const maxY = size.height * (1 - MAX_PANEL_FRACTION);
      setCamera(revealPoint({ ...size, camera }, place, maxY));
    }
    return {
      eventId,
      size,
      layout,
      camera,
      markers,
      pin,
      onCameraChange: setCamera,
      onPlacePress: showPin,
      onPinDrag: dragPin,
      onPinDrop: (coordinates) => showPin(createPointPlace(coordinates)),
    };
  }, [eventId, size, layout, camera, markers, pin, placePin, dragPin]);

  return (
    <>
      <MapSurface model={model} tileStatus={tileStatus} onTilesLoaded={markTilesLoaded} />
      <View style={[styles.controls, { paddingTop: insets.top + MARGIN }]}>
        <MapHeader eventId={eventId} tileStatus={tileStatus} onToggleTiles={toggleTiles} />
        <CameraControls
          camera={camera}
          onChange={setCamera}
          onShowWholePath={() => setCamera(getCameraFor(null))}
          onShowSelectedPlace={selectedPlace && (() => setCamera(getCameraFor(selectedPlace)))}
        />
      </View>
      <View
        onLayout={handlePanelLayout}
        style={[
          styles.panel,
          { maxHeight: size.height * MAX_PANEL_FRACTION, paddingBottom: insets.bottom + MARGIN },
        ]}
      >
        <MapFooter camera={camera} hasAttribution={tileStatus !== 'loaded'} />
        {readoutPlace ? (
          <PinCard
            pin={getObservation(eventId, readoutPlace)}
            selection={selectedPlace && getObservation(eventId, selectedPlace)}
            onRemove={() => placePin(null)}
          />
        ) : (
          <HintCard
            onDropPin={() => placePin(createPointPlace(unprojectPoint([camera.x, camera.y])))}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  controls: { flex: 1, paddingHorizontal: MARGIN, gap: CONTROL_GAP, pointerEvents: 'box-none' },
  panel: {
    width: '100%',
    maxWidth: MAX_PANEL_WIDTH,
    paddingHorizontal: MARGIN,
    gap: SPACING.xs,
    pointerEvents: 'box-none',
  },
});
