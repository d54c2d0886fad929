/** A failure here means that a committed table is stale: regenerate it with `npm run data`. */
import { EVENT_IDS } from '../../constants/eclipses';
import { loadCloudTable } from '../../database/bundled/cloud';
import { loadSkylineTable } from '../../database/bundled/skylines';
import { loadSpotTable } from '../../database/bundled/spots';
import { buildEventSpots } from '../../dev/data/steps/32-spots';
import { getTownFingerprint } from '../../dev/data/townRows';

test.each([
  ['cloud', loadCloudTable],
  ['skylines', loadSkylineTable],
  ['spots', loadSpotTable],
])('%s.json was built from the committed town table', (_, loadTable) => {
  expect(loadTable().townFingerprint).toBe(getTownFingerprint());
});

test.each(EVENT_IDS)('spots.json follows the current rule for %s', (eventId) => {
  expect(loadSpotTable().events[eventId]).toEqual(buildEventSpots(eventId));
});
