import type { EventId } from '../../constants/eclipses';
import type { Place } from '../../database/place';
import { Column } from '../ui/Layout';
import { Screen } from '../ui/Screen';
import { useElementSize } from '../ui/useElementSize';
import { PathMap } from './PathMap';

export function MapScreen({ eventId, initialPin }: { eventId: EventId; initialPin: Place | null }) {
  const [size, handleLayout] = useElementSize();
  return (
    <Screen layout="fullBleed" testID="map-screen">
      <Column isFlexible onLayout={handleLayout}>
        {size.width > 0 && <PathMap eventId={eventId} initialPin={initialPin} size={size} />}
      </Column>
    </Screen>
  );
}
