import { useRoute } from 'expo-router';
import { useMemo } from 'react';

import { MapScreen } from '../components/map/MapScreen';
import { useEventId } from '../components/plans/useSelection';
import { BadLinkScreen } from '../components/spotDetail/BadLinkScreen';
import { parseMapParams } from '../services/links/parseMapParams';

export default function MapRoute() {
  const { params } = useRoute();
  const selectedEventId = useEventId();
  const link = useMemo(
    () => parseMapParams({ ...params }, selectedEventId),
    [params, selectedEventId],
  );
  if ('error' in link) return <BadLinkScreen error={link.error} />;
  return (
    <MapScreen
      key={`${link.eventId} ${link.pin?.key}`}
      eventId={link.eventId}
      initialPin={link.pin}
    />
  );
}
