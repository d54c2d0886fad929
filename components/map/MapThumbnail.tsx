import { useRouter } from 'expo-router';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { createSpotParams } from '../../services/links/spotLink';
import { buildThumbnail } from '../../services/map/thumbnail';
import type { Observation } from '../../services/places/observation';
import { useIsSelected } from '../plans/useIsSelected';
import { useFormatter } from '../root/LocaleProvider';
import { Card } from '../ui/Card';
import { useElementSize, type Size } from '../ui/useElementSize';
import { AnnotationDrawing } from './AnnotationDrawing';
import { SceneDrawing } from './SceneDrawing';
import { useMapColors } from './useMapColors';

const ThumbnailDrawing = memo(function ThumbnailDrawing({
  observation,
  width,
  height,
}: Size & { observation: Observation }) {
  const { scene, annotations } = buildThumbnail(observation, { width, height }, useFormatter());
  return (
    <Svg width={width} height={height}>
      <SceneDrawing scene={scene} />
      <AnnotationDrawing annotations={annotations} />
    </Svg>
  );
});

/** Opens the Path Map, with a pin on the place unless it is the selected one. */
export function MapThumbnail({ observation }: { observation: Observation }) {
  const { t, formatPlaceName } = useFormatter();
  const router = useRouter();
  const colors = useMapColors();
  const isSelected = useIsSelected(observation);
  const [size, handleLayout] = useElementSize();
  const { eventId, place } = observation;
  const params = isSelected ? {} : createSpotParams(eventId, place);
  return (
    <Card
      padding="none"
      aria-label={t('map.open', { place: formatPlaceName(place) })}
      onPress={() => router.push({ pathname: '/map', params })}
      testID="map-thumbnail"
    >
      <View
        aria-hidden
        onLayout={handleLayout}
        style={[styles.drawing, { backgroundColor: colors.sea }]}
      >
        {size.width > 0 && <ThumbnailDrawing observation={observation} {...size} />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  drawing: { height: 184, pointerEvents: 'none' },
});
