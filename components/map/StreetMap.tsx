import Svg from 'react-native-svg';

import { placeAnnotations } from '../../services/map/annotations';
import { toWorldPoint } from '../../services/map/camera';
import type { MapLabel } from '../../services/map/labelShapes';
import { listOverlaysAtZoom } from '../../services/map/overlays';
import { getBoundsCenter, padBounds } from '../../services/map/planar';
import { unprojectPoint } from '../../services/map/projection';
import type { TileMap, TileMapSymbol } from '../../services/map/tileMap';
import { useFormatter } from '../root/LocaleProvider';
import { useThemeName } from '../ui/theme';
import { LabelDrawing } from './AnnotationDrawing';
import type { MapModel } from './mapModel';
import { MarkerIcon } from './MarkerGlyphs';

const HALO_MARGIN_PT = 2;

function LabelIcon({ label }: { label: MapLabel }) {
  const [left, top, right, bottom] = padBounds(label.box, HALO_MARGIN_PT);
  const width = right - left;
  const height = bottom - top;
  return (
    <Svg width={width} height={height} viewBox={`${left} ${top} ${width} ${height}`}>
      <LabelDrawing label={label} />
    </Svg>
  );
}

interface Props {
  model: MapModel;
  tileMap: TileMap;
  onTilesLoaded: () => void;
}

/** Draws the model on the tile map that the entry point supplied. */
export function StreetMap({ model, tileMap: TileMapView, onTilesLoaded }: Props) {
  const { eventId, size, layout, camera, pin } = model;
  const formatter = useFormatter();
  const themeName = useThemeName();
  const viewport = { ...size, camera };
  const overlays = listOverlaysAtZoom(eventId, camera.zoom);
  const { markers, labels } = placeAnnotations({
    viewport,
    controlBoxes: layout.controlBoxes,
    labelledOverlays: overlays,
    markers: model.markers,
    pin,
    hasPlaceNames: false,
    formatter,
  });
  const symbols: TileMapSymbol[] = [
    ...markers.map(({ kind, place }) => ({
      key: [themeName, kind, place.key].join(),
      coordinates: place,
      content: <MarkerIcon kind={kind} />,
      onPress: () => model.onPlacePress(place),
    })),
    ...labels.map((label) => ({
      key: [themeName, label.text, label.box].join(),
      coordinates: unprojectPoint(toWorldPoint(viewport, getBoundsCenter(label.box))),
      content: <LabelIcon label={label} />,
    })),
  ];
  return (
    <TileMapView
      camera={camera}
      themeName={themeName}
      overlays={overlays}
      symbols={symbols}
      pin={pin}
      bottomInset={layout.panelHeight}
      onTilesLoaded={onTilesLoaded}
      onCameraChange={model.onCameraChange}
      onPinDrag={model.onPinDrag}
      onPinDrop={model.onPinDrop}
    />
  );
}
