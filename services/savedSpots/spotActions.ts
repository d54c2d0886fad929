/** Selections and comparisons store snapshots of a place, so each action cascades to them. */
import type { EventId } from '../../constants/eclipses';
import type { Database } from '../../database';
import { positionSchema, type Place } from '../../database/place';
import { spotTextSchema, type SavedSpot, type SpotText } from '../../database/savedSpots';
import { getRefusalReason } from '../compare/comparison';
import { createPointPlace } from '../places/pointPlace';
import { getSavedPlace } from './savedPlace';

interface NewSpot {
  id: string;
  eventId: EventId;
  place: Place;
  text: SpotText;
}

function listSelectingEventIds({ selections }: Database, placeKey: string): string[] {
  return [...selections.getState()]
    .filter(([, place]) => place.key === placeKey)
    .map(([eventId]) => eventId);
}

function listComparisonEntries({ comparisons }: Database, placeKey: string) {
  return [...comparisons.getState()]
    .map(([eventId, places]) => ({
      eventId,
      places,
      index: places.findIndex((place) => place.key === placeKey),
    }))
    .filter(({ index }) => index >= 0);
}

/** @throws ZodError when `text` is outside its limits. Nothing is changed then. */
export function createSpot(
  database: Database,
  { id, eventId, place, text }: NewSpot,
  nowMs: number,
): SavedSpot {
  const createdAt = new Date(nowMs).toISOString();
  const spot = {
    ...positionSchema.parse(place),
    ...spotTextSchema.parse(text),
    id,
    eventId,
    createdAt,
    updatedAt: createdAt,
  };
  database.getSavedSpots().put(id, spot);
  return spot;
}

/** @throws ZodError when `text` is outside its limits. Nothing is changed then. */
export function updateSpot(
  database: Database,
  spot: SavedSpot,
  text: SpotText,
  nowMs: number,
): void {
  const updatedAt = new Date(nowMs).toISOString();
  const updatedSpot = { ...spot, ...spotTextSchema.parse(text), updatedAt };
  database.getSavedSpots().put(spot.id, updatedSpot);
  if (updatedSpot.name === spot.name) return;

  const place = getSavedPlace(updatedSpot);
  for (const eventId of listSelectingEventIds(database, place.key)) {
    database.selections.put(eventId, place);
  }
  for (const { eventId, places } of listComparisonEntries(database, place.key)) {
    const renamedPlaces = places.map((entry) => (entry.key === place.key ? place : entry));
    database.comparisons.put(eventId, renamedPlaces);
  }
}

/**
 * Deletes `spot` and removes it from every comparison. Where it was selected, its coordinates stay
 * selected as a plain point. Returns an undo function, which keeps choices made in the meantime.
 */
export function deleteSpot(database: Database, spot: SavedSpot): () => void {
  const { selections, comparisons } = database;
  const place = getSavedPlace(spot);
  const point = createPointPlace({ lat: spot.lat, lon: spot.lon, elevationM: spot.elevationM });
  const selectingEventIds = listSelectingEventIds(database, place.key);
  const comparisonEntries = listComparisonEntries(database, place.key);

  for (const eventId of selectingEventIds) selections.put(eventId, point);
  for (const { eventId, places } of comparisonEntries) {
    const remainingPlaces = places.filter((entry) => entry.key !== place.key);
    comparisons.put(eventId, remainingPlaces);
  }
  database.getSavedSpots().remove(spot.id);

  return function undoDeletion() {
    database.getSavedSpots().put(spot.id, spot);
    for (const eventId of selectingEventIds) {
      if (selections.getState().get(eventId) === point) selections.put(eventId, place);
    }
    for (const { eventId, index } of comparisonEntries) {
      const places = comparisons.getState().get(eventId) ?? [];
      if (getRefusalReason(places, place) !== null) continue;
      comparisons.put(eventId, [...places.slice(0, index), place, ...places.slice(index)]);
    }
  };
}
