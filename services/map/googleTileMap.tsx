import Constants from 'expo-constants';
import { clipPolygon, clipPolyline } from 'lineclip';
import { memo, useEffect, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { Marker, Polygon, Polyline, type LatLng } from 'react-native-maps';

import { MAP_COLORS, type OverlayStyle } from '../../constants/map';
import type { Bounds, Line } from '../../database/bundled/mapGeometry';
import type { PathOverlay } from '../../database/bundled/pathOverlays';
import type { Coordinates } from '../geo/sphere';
import type { Camera } from './camera';
import { getOverlayGeometry } from './overlays';
import { projectCoordinates, unprojectPoint } from './projection';
import type { TileMap, TileMapProps, TileMapSymbol } from './tileMap';

/** Google's Mercator projection ends just beyond 85°. */
const MERCATOR_BOUNDS: Bounds = [
  ...projectCoordinates({ lat: 85, lon: -180 }),
  ...projectCoordinates({ lat: -85, lon: 180 }),
];
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
const SYMBOL_TRACKING_MS = 500;

function toLatLng({ lat, lon }: Coordinates): LatLng {
  return { latitude: lat, longitude: lon };
}

function toCoordinates({ latitude, longitude }: LatLng): Coordinates {
  return { lat: latitude, lon: longitude };
}

function toLatLngs(line: Line): LatLng[] {
  return line.map((point) => toLatLng(unprojectPoint(point)));
}

function toGoogleCamera({ x, y, zoom }: Camera) {
  return { center: toLatLng(unprojectPoint([x, y])), zoom, heading: 0, pitch: 0 };
}

/** Lines are solid, because Google Maps on iOS measures dashes in metres on the ground. */
const GoogleOverlay = memo(function GoogleOverlay(props: {
  overlay: PathOverlay;
  style: OverlayStyle;
}) {
  const { fillRings, outlines } = getOverlayGeometry(props.overlay);
  const { fill, stroke, strokeWidth } = props.style;
  const rings = fillRings
    .map((ring) => clipPolygon(ring, MERCATOR_BOUNDS))
    .filter((ring) => ring.length > 0);
  const lines = outlines.flatMap((line) => clipPolyline(line, MERCATOR_BOUNDS));
  return (
    <>
      {rings.map((ring, index) => (
        <Polygon key={index} coordinates={toLatLngs(ring)} fillColor={fill} strokeWidth={0} />
      ))}
      {lines.map((line, index) => (
        <Polyline
          key={index}
          coordinates={toLatLngs(line)}
          strokeColor={stroke}
          strokeWidth={strokeWidth}
          zIndex={1}
        />
      ))}
    </>
  );
});

/** A tracked marker is rasterised on every frame, so tracking stops once it has been drawn. */
function GoogleSymbol({ symbol }: { symbol: TileMapSymbol }) {
  const [isTracked, setIsTracked] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsTracked(false), SYMBOL_TRACKING_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Marker
      coordinate={toLatLng(symbol.coordinates)}
      anchor={CENTER_ANCHOR}
      tracksViewChanges={isTracked}
      onPress={symbol.onPress}
    >
      {symbol.content}
    </Marker>
  );
}

function GoogleTileMap(props: TileMapProps) {
  const { camera, themeName, overlays, symbols, pin, bottomInset, onPinDrag, onPinDrop } = props;
  const colors = MAP_COLORS[themeName];
  const mapRef = useRef<MapView>(null);
  const reportedCameraRef = useRef(camera);

  useEffect(() => {
    if (camera !== reportedCameraRef.current) mapRef.current?.animateCamera(toGoogleCamera(camera));
  }, [camera]);

  // The event's region has no zoom, and on Android its centre is not the camera's.
  async function reportCamera(): Promise<void> {
    const googleCamera = await mapRef.current?.getCamera();
    if (googleCamera?.zoom === undefined) return;
    const [x, y] = projectCoordinates(toCoordinates(googleCamera.center));
    reportedCameraRef.current = { x, y, zoom: googleCamera.zoom };
    props.onCameraChange(reportedCameraRef.current);
  }

  return (
    <MapView
      ref={mapRef}
      provider="google"
      style={StyleSheet.absoluteFill}
      initialCamera={toGoogleCamera(camera)}
      userInterfaceStyle={themeName === 'night' ? 'dark' : 'light'}
      // Equal padding above and below keeps the camera at the centre of the view.
      mapPadding={{ top: bottomInset, bottom: bottomInset, left: 0, right: 0 }}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapLoaded={props.onTilesLoaded}
      onRegionChangeComplete={() => void reportCamera()}
      onLongPress={({ nativeEvent }) => onPinDrop(toCoordinates(nativeEvent.coordinate))}
    >
      {overlays.map((overlay) => (
        <GoogleOverlay
          key={`${overlay.kind}:${overlay.value}:${overlay.minZoom}`}
          overlay={overlay}
          style={colors.overlays[overlay.kind]}
        />
      ))}
      {symbols.map((symbol) => (
        <GoogleSymbol key={symbol.key} symbol={symbol} />
      ))}
      {pin && (
        <Marker
          draggable
          coordinate={toLatLng(pin)}
          pinColor={colors.pin}
          zIndex={1}
          onDrag={({ nativeEvent }) => onPinDrag(toCoordinates(nativeEvent.coordinate))}
          onDragEnd={({ nativeEvent }) => onPinDrop(toCoordinates(nativeEvent.coordinate))}
        />
      )}
    </MapView>
  );
}

/** Null when the build has no key for this platform: Android crashes if the map mounts without. */
export function getGoogleTileMap(): TileMap | null {
  const hasKeyByPlatform = Constants.expoConfig?.extra?.hasGoogleMapsKey as
    Record<string, boolean> | undefined;
  return hasKeyByPlatform?.[Platform.OS] ? GoogleTileMap : null;
}
