import type { EventId } from '../../constants/eclipses';
import { readMonthlyCloudPct } from '../../database/bundled/cloud';
import { loadSpotTable } from '../../database/bundled/spots';
import { getTown } from '../../database/bundled/towns';
import { getEventMonthIndex } from '../eclipse';
import { getMean } from '../math/getMean';

interface TownCloud {
  lon: number;
  countryCode: string;
  cloudPct: number;
}

interface CloudGroup<Key> {
  key: Key;
  /** Means over the group's towns. */
  lon: number;
  cloudPct: number;
  townCount: number;
}

/** Mean cloud in the event's month over the towns well inside the path, from west to east. */
export interface PathCloud {
  /** Keyed by the western edge of each 1° band of longitude that has a town. */
  bands: CloudGroup<number>[];
  /** Keyed by country code. A country with a single town has no average and is omitted. */
  countries: CloudGroup<string>[];
}

function groupTowns<Key>(towns: TownCloud[], getKey: (town: TownCloud) => Key): CloudGroup<Key>[] {
  const groups = new Map<Key, TownCloud[]>();
  for (const town of towns) {
    const members = groups.get(getKey(town)) ?? [];
    members.push(town);
    groups.set(getKey(town), members);
  }
  return [...groups]
    .map(([key, members]) => ({
      key,
      lon: getMean(members.map(({ lon }) => lon)),
      cloudPct: getMean(members.map(({ cloudPct }) => cloudPct)),
      townCount: members.length,
    }))
    .sort((first, second) => first.lon - second.lon);
}

export function getPathCloud(eventId: EventId): PathCloud {
  const monthIndex = getEventMonthIndex(eventId);
  const towns = loadSpotTable().events[eventId].destinations.map((index) => {
    const town = getTown(index);
    const cloudPct = readMonthlyCloudPct(town)[monthIndex]!;
    return { lon: town.lon, countryCode: town.countryCode, cloudPct };
  });
  return {
    bands: groupTowns(towns, ({ lon }) => Math.floor(lon)),
    countries: groupTowns(towns, ({ countryCode }) => countryCode).filter(
      ({ townCount }) => townCount > 1,
    ),
  };
}
