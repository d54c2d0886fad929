import { unpackIntegers } from './packedIntegers';
import type { Town } from './towns';

export const MONTH_COUNT = 12;

export interface CloudTable {
  /** Identifies the town table whose rows this table follows. */
  townFingerprint: string;
  /** Packed mean cloud cover in percent: January to December for each town row in turn. */
  monthlyPct: string;
}

/** Required on first use to keep it out of start-up. */
export function loadCloudTable(): CloudTable {
  return require('./cloud.json') as CloudTable;
}

export function readMonthlyCloudPct({ index }: Town): number[] {
  const offset = index * MONTH_COUNT;
  return unpackIntegers(loadCloudTable().monthlyPct.slice(offset, offset + MONTH_COUNT));
}
