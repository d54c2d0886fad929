import { EVENT_IDS, type EventId } from '../../../constants/eclipses';
import {
  packSkylineRecord,
  type SkylineRecord,
  type SkylineTable,
} from '../../../database/bundled/skylines';
import { getObservation, type Observation } from '../../../services/places/observation';
import { getHalfSpanDeg, getSunTrack } from '../../../services/skyline/sunTrack';
import { writeBundledTable, type StepOptions } from '../step';
import { getSkylineAngleDeg, isOpenSea, readTerrain, type Terrain } from '../terrain';
import { getTownFingerprint, listTowns } from '../townRows';

const SAMPLES_PER_SIDE = 20;
/** Open sea must span these azimuths around the Sun's, which excludes a view along a channel. */
const OPEN_SEA_OFFSETS_DEG = [-3, 0, 3];
/** Above this skyline angle, land between the town and the shore hides the sea. */
const MAX_OPEN_SEA_ANGLE_DEG = 0.5;

function measureSkyline(terrain: Terrain, observation: Observation): SkylineRecord {
  const { place } = observation;
  const { sunAzMaxDeg } = observation.circumstances;
  const stepDeg = Math.ceil(getHalfSpanDeg(getSunTrack(observation)) / SAMPLES_PER_SIDE);
  const anglesDeg = Array.from({ length: 2 * SAMPLES_PER_SIDE + 1 }, (_, index) =>
    getSkylineAngleDeg(terrain, place, sunAzMaxDeg + (index - SAMPLES_PER_SIDE) * stepDeg),
  );
  const isOverOpenSea =
    anglesDeg[SAMPLES_PER_SIDE]! <= MAX_OPEN_SEA_ANGLE_DEG &&
    OPEN_SEA_OFFSETS_DEG.every((offsetDeg) => isOpenSea(terrain, place, sunAzMaxDeg + offsetDeg));
  return { isOverOpenSea, stepDeg, anglesDeg };
}

function measureEvent(terrain: Terrain, eventId: EventId): Record<number, string> {
  const records: Record<number, string> = {};
  for (const town of listTowns()) {
    const observation = getObservation(eventId, town);
    const { status, isAtEdge } = observation.circumstances;
    if ((status === 'total' || isAtEdge) && !Number.isNaN(terrain(town))) {
      records[town.index] = packSkylineRecord(measureSkyline(terrain, observation));
    }
  }
  console.log(`  ${eventId}: ${Object.keys(records).length} skylines`);
  return records;
}

export function runStep({ terrainPath }: StepOptions): void {
  if (terrainPath === undefined) {
    console.log('  --terrain was not passed: keeping skylines.json');
    return;
  }
  const terrain = readTerrain(terrainPath);
  const table: SkylineTable = {
    townFingerprint: getTownFingerprint(),
    events: Object.fromEntries(
      EVENT_IDS.map((eventId) => [eventId, measureEvent(terrain, eventId)]),
    ),
  };
  writeBundledTable('skylines.json', table);
}
