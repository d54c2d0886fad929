import { useRoute } from 'expo-router';
import { useMemo } from 'react';

import { BadLinkScreen } from '../components/spotDetail/BadLinkScreen';
import { SpotScreen } from '../components/spotDetail/SpotScreen';
import { parseSpotLink } from '../services/links/parseSpotLink';

export default function SpotRoute() {
  // useLocalSearchParams decodes a second time, which would alter a name that contains "%20".
  const { params } = useRoute();
  const { link, error } = useMemo(() => parseSpotLink({ ...params }), [params]);
  return link ? <SpotScreen link={link} /> : <BadLinkScreen error={error} />;
}
