import type { SavedSpot } from '../../database/savedSpots';

/** A stored record, written out so that a change to the format fails the tests that read it. */
export const RIDGE_SPOT: SavedSpot = {
  id: '0b6f7c1e-5d0a-4c57-9a41-3f2e8d9b6a10',
  name: 'Ridge',
  note: 'Park at the gate',
  eventId: '2027-08-02',
  lat: 36.06,
  lon: -5.56,
  elevationM: 300,
  timeZone: 'Europe/Madrid',
  countryCode: 'ES',
  createdAt: '2027-01-05T10:00:00.000Z',
  updatedAt: '2027-01-05T10:00:00.000Z',
};

export const RIDGE_STORAGE_KEY = `savedSpot:v1:${RIDGE_SPOT.id}`;
