import moment from 'moment-timezone';

import { EVENT_IDS } from '../../../constants/eclipses';
import type { TimeZoneRow } from '../../../database/bundled/timeZones';
import { getElements } from '../../../services/eclipse/elements';
import { readGazetteer } from '../gazetteer';
import { writeBundledTable } from '../step';

/** The first tz release that the project verified to have Morocco on UTC+0. */
const MIN_TZ_VERSION = '2026f';

export function runStep(): void {
  if (moment.tz.dataVersion < MIN_TZ_VERSION) {
    throw new Error(`tz data must be ${MIN_TZ_VERSION} or newer, found ${moment.tz.dataVersion}`);
  }
  // Later entries overwrite earlier ones, so a zone takes the country of its largest town.
  const countryByZone = new Map(
    readGazetteer()
      .sort((first, second) => first.population - second.population)
      .map((entry) => [entry.timeZone, entry.countryCode]),
  );
  const rows = moment.tz.names().map((timeZone): [string, TimeZoneRow] => {
    const offsets = EVENT_IDS.map((id) => [
      id,
      moment.tz(getElements(id).epochMs, timeZone).utcOffset(),
    ]);
    return [
      timeZone,
      {
        countryCode: countryByZone.get(timeZone) ?? null,
        offsetsMin: Object.fromEntries(offsets) as TimeZoneRow['offsetsMin'],
      },
    ];
  });
  writeBundledTable('timeZones.json', Object.fromEntries(rows));
}
