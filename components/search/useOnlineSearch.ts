import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { ONLINE_SEARCH_DELAY_MS } from '../../constants/search';
import type { GeocodedPlace } from '../../services/search/placeSearch';
import { getGeocoderQuery } from '../../services/search/query';
import { useServices, useSetting } from '../root/appContext';

/** Asks the geocoder once typing pauses. Returns null when `text` must not be sent. */
export function useOnlineSearch(text: string): UseQueryResult<GeocodedPlace[]> | null {
  const { placeSearch } = useServices();
  const language = useSetting('language');
  const query = getGeocoderQuery(text);
  const [debouncedQuery, setDebouncedQuery] = useState<string | null>(null);

  useEffect(() => {
    const timer = setTimeout(() => setDebouncedQuery(query), ONLINE_SEARCH_DELAY_MS);
    return () => clearTimeout(timer);
  }, [query]);

  const result = useQuery({
    queryKey: ['placeSearch', query, language],
    queryFn:
      query !== null && query === debouncedQuery
        ? ({ signal }) => placeSearch.search(query, language, signal)
        : skipToken,
    staleTime: Infinity,
  });
  return query === null ? null : result;
}
