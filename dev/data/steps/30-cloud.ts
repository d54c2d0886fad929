/** Samples ERA5 monthly mean total cloud cover (2014–2023, 1° grid) at every town. */
import { readFileSync } from 'node:fs';

import { parse } from 'csv-parse/sync';

import { MONTH_COUNT, type CloudTable } from '../../../database/bundled/cloud';
import { packIntegers } from '../../../database/bundled/packedIntegers';
import { getCellId } from '../../../database/bundled/towns';
import type { Coordinates } from '../../../services/geo/sphere';
import { interpolateBilinear } from '../interpolateBilinear';
import { writeBundledTable, type StepOptions } from '../step';
import { getTownFingerprint, listTowns } from '../townRows';

/** Twelve monthly percentages by the `getCellId` of each grid node. */
type CloudGrid = Map<number, number[]>;

/** The CSV has a header row and the columns lat, lon, jan..dec. */
function readCloudGrid(cloudPath: string): CloudGrid {
  const rows = parse(readFileSync(cloudPath), { fromLine: 2 });
  return new Map(
    rows.map(([lat, lon, ...months]) => [getCellId(Number(lat), Number(lon)), months.map(Number)]),
  );
}

function sampleMonths(grid: CloudGrid, { lat, lon }: Coordinates): number[] {
  return Array.from({ length: MONTH_COUNT }, (_, month) =>
    Math.round(
      interpolateBilinear(
        lat,
        lon,
        (row, column) => grid.get(getCellId(row, column))?.[month] ?? NaN,
      ),
    ),
  );
}

export function runStep({ cloudPath }: StepOptions): void {
  if (cloudPath === undefined) {
    console.log('  --cloud was not passed: keeping cloud.json');
    return;
  }
  const grid = readCloudGrid(cloudPath);
  const table: CloudTable = {
    townFingerprint: getTownFingerprint(),
    monthlyPct: packIntegers(listTowns().flatMap((town) => sampleMonths(grid, town))),
  };
  writeBundledTable('cloud.json', table);
}
