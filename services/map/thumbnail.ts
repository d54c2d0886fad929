import type { Formatter } from '../i18n/formatter';
import type { Observation } from '../places/observation';
import { placeAnnotations } from './annotations';
import type { ViewSize } from './camera';
import { getThumbnailCamera } from './framing';
import { listMarkers } from './markers';
import { listVisibleOverlays } from './overlays';
import { buildScene } from './scene';

/** A small map with only the place, the band, the central line and place names. */
export function buildThumbnail(
  { eventId, place }: Observation,
  size: ViewSize,
  formatter: Formatter,
) {
  const viewport = { ...size, camera: getThumbnailCamera(eventId, place, size) };
  const overlays = listVisibleOverlays(eventId, viewport).filter(
    ({ kind }) => kind === 'band' || kind === 'centralLine',
  );
  return {
    scene: buildScene(viewport, overlays),
    annotations: placeAnnotations({
      viewport,
      controlBoxes: [],
      labelledOverlays: [],
      markers: listMarkers({ selected: [place] }),
      pin: null,
      hasPlaceNames: true,
      formatter,
    }),
  };
}
