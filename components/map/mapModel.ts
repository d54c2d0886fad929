import type { EventId } from '../../constants/eclipses';
import type { Place } from '../../database/place';
import type { Coordinates } from '../../services/geo/sphere';
import type { Camera, ViewSize } from '../../services/map/camera';
import type { MapMarker } from '../../services/map/markers';
import type { MapLayout } from './mapLayout';

/** What the bundled map and the tile map both draw, and what both report. */
export interface MapModel {
  eventId: EventId;
  size: ViewSize;
  layout: MapLayout;
  /** The map moves to a camera that it did not report itself. */
  camera: Camera;
  markers: MapMarker[];
  pin: Place | null;
  onCameraChange: (camera: Camera) => void;
  onPlacePress: (place: Place) => void;
  onPinDrag: (coordinates: Coordinates) => void;
  /** Called for a long press and at the end of a drag. */
  onPinDrop: (coordinates: Coordinates) => void;
}
