import { useState } from 'react';

import { useSelection } from '../../components/plans/useSelection';
import { CountryFilter } from '../../components/spots/CountryFilter';
import { SortChips } from '../../components/spots/SortChips';
import { SpotList } from '../../components/spots/SpotList';
import { SpotsHeader } from '../../components/spots/SpotsHeader';
import { SpotShortcuts } from '../../components/spots/SpotShortcuts';
import { useCountryFilter } from '../../components/spots/useCountryFilter';
import { useSpots } from '../../components/spots/useSpots';
import { Screen } from '../../components/ui/Screen';
import type { SpotSort } from '../../services/spots/spotQuery';

export default function SpotsRoute() {
  const { eventId, place } = useSelection();
  const { observations, outlooks } = useSpots(eventId);
  const [sort, setSort] = useState<SpotSort>('quality');
  const [countryCode, setCountryCode] = useCountryFilter(observations);
  const header = (
    <>
      <SpotsHeader
        eventId={eventId}
        filter={
          <CountryFilter
            observations={observations}
            countryCode={countryCode}
            onChange={setCountryCode}
          />
        }
      />
      <SortChips sort={sort} onChange={setSort} />
    </>
  );
  return (
    <Screen header={header} layout="fixed" testID="spots-screen">
      <SpotList
        eventId={eventId}
        observations={observations}
        outlooks={outlooks}
        origin={place}
        sort={sort}
        countryCode={countryCode}
        onClearCountry={() => setCountryCode(null)}
      />
      <SpotShortcuts eventId={eventId} />
    </Screen>
  );
}
