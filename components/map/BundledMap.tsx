import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { G } from 'react-native-svg';

import type { Point } from '../../database/bundled/mapGeometry';
import { findPlaceAt, placeAnnotations } from '../../services/map/annotations';
import { toScreenPoint, zoomCamera } from '../../services/map/camera';
import { BACKDROP_SCALE, buildCanvas, OVERSCAN_PT } from '../../services/map/canvas';
import { unprojectPoint } from '../../services/map/projection';
import { useFormatter } from '../root/LocaleProvider';
import { AnnotationDrawing } from './AnnotationDrawing';
import { DraggablePin } from './DraggablePin';
import { MapLayer, MapLayerStack } from './MapLayers';
import type { MapModel } from './mapModel';
import { SceneDrawing } from './SceneDrawing';
import { useLiveCamera } from './useLiveCamera';
import { useMapColors } from './useMapColors';
import { useMapGestures } from './useMapGestures';
import { useWheelZoom } from './useWheelZoom';

/** The vector map, which needs no network. */
export function BundledMap({ model }: { model: MapModel }) {
  const { eventId, size, layout, markers, pin } = model;
  const formatter = useFormatter();
  const colors = useMapColors();
  const cameraState = useLiveCamera(model.camera, model.onCameraChange);
  const { liveCamera, drawnCamera } = cameraState;

  const viewport = useMemo(() => ({ ...size, camera: drawnCamera }), [size, drawnCamera]);
  const canvas = useMemo(() => buildCanvas(eventId, viewport), [eventId, viewport]);
  const annotations = useMemo(
    () =>
      placeAnnotations({
        viewport,
        controlBoxes: layout.controlBoxes,
        labelledOverlays: canvas.overlays,
        markers,
        pin,
        hasPlaceNames: true,
        formatter,
      }),
    [viewport, layout, canvas, markers, pin, formatter],
  );

  const dropPin = (worldPoint: Point) => model.onPinDrop(unprojectPoint(worldPoint));
  const wheelProps = useWheelZoom(cameraState);
  const gesture = useMapGestures(size, cameraState, {
    onLongPress: dropPin,
    onTap: (worldPoint) => {
      const place = findPlaceAt(annotations, toScreenPoint(viewport, worldPoint));
      if (place) model.onPlacePress(place);
    },
    onDoubleTap: ([x, y]) =>
      model.onCameraChange(zoomCamera(model.camera, 1, x - size.width / 2, y - size.height / 2)),
  });

  return (
    <View
      style={[StyleSheet.absoluteFill, styles.map, { backgroundColor: colors.sea }]}
      {...wheelProps}
      testID="bundled-map"
    >
      <MapLayerStack liveCamera={liveCamera}>
        <MapLayer viewport={canvas.backdropViewport}>
          <SceneDrawing scene={canvas.backdropScene} overlayScale={BACKDROP_SCALE} />
        </MapLayer>
        <MapLayer viewport={canvas.viewport}>
          <SceneDrawing scene={canvas.scene} />
          <G transform={`translate(${OVERSCAN_PT} ${OVERSCAN_PT})`}>
            <AnnotationDrawing annotations={annotations} />
          </G>
        </MapLayer>
      </MapLayerStack>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={formatter.t('map.drawing')}
          style={StyleSheet.absoluteFill}
        />
      </GestureDetector>
      {pin && (
        <DraggablePin
          pin={pin}
          size={size}
          liveCamera={liveCamera}
          onDrag={(worldPoint) => model.onPinDrag(unprojectPoint(worldPoint))}
          onDrop={dropPin}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { overflow: 'hidden' },
});
