import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { parse } from 'csv-parse/sync';

import type { LocalizedNames } from '../../database/place';
import type { GazetteerEntry } from './gazetteer';

/** GeoNames alternate names (CC BY 4.0). A blank cell means the gazetteer's name. */
const NAME_ROWS = parse<LocalizedNames & { geonameid: string }>(
  readFileSync(join(__dirname, 'sources/townNames.csv')),
  { columns: true },
);
const NAMES_BY_ID = new Map(NAME_ROWS.map((row) => [row.geonameid, row]));

export function getTownNames({ id, name }: GazetteerEntry): LocalizedNames {
  const row = NAMES_BY_ID.get(String(id));
  return { en: row?.en || name, es: row?.es || name, pt: row?.pt || name, ro: row?.ro || name };
}
