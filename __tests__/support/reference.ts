/** Expected values computed independently of the app, from JPL DE421 with Skyfield. */
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { parse } from 'csv-parse/sync';

import type { EventId } from '../../constants/eclipses';

/** Times are epoch milliseconds; blank cells are null. */
interface ReferenceRow {
  event: EventId;
  lat: number;
  lon: number;
  elevationM: number;
  status: 'total' | 'partial' | 'none';
  c1: number | null;
  c2: number | null;
  max: number | null;
  c3: number | null;
  c4: number | null;
  sunset: number | null;
}

export interface ReferencePoint extends ReferenceRow {
  kind: string;
  durationS: number | null;
  magnitude: number | null;
  obscuration: number | null;
  sunAltMaxDeg: number | null;
  sunAzMaxDeg: number | null;
  moonSunRatio: number | null;
  sunrise: number | null;
  edgeKm: number | null;
}

export interface ReferenceTown extends ReferenceRow {
  town: string;
  utcOffsetH: number;
  mostCoveredPct: number | null;
  biteC1Deg: number | null;
  biteC4Deg: number | null;
}

function parseCell(cell: string): string | number | null {
  if (cell === '') return null;
  if (/^\d{4}-.*Z$/.test(cell)) return Date.parse(cell);
  return Number.isNaN(Number(cell)) ? cell : Number(cell);
}

function readFixture<Row>(fileName: string): Row[] {
  const text = readFileSync(join(__dirname, '../fixtures', fileName), 'utf8');
  return parse<Row>(text, { columns: true, cast: parseCell });
}

export const REFERENCE_POINTS = readFixture<ReferencePoint>('circumstances.csv');
export const REFERENCE_TOWNS = readFixture<ReferenceTown>('towns.csv');

export function getReferenceTown(name: string): ReferenceTown {
  const town = REFERENCE_TOWNS.find((row) => row.town === name);
  if (!town) throw new Error(`towns.csv has no row with town=${name}`);
  return town;
}
