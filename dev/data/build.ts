/**
 * Regenerates the bundled data by running the files in steps/ in name order.
 * Usage: npm run data -- [--only STEP] [--cloud ERA5_CSV] [--terrain ELEVATION_GZ]
 */
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { parseArgs } from 'node:util';

import type { DataStep } from './step';

const STEPS_DIRECTORY = join(__dirname, 'steps');

async function runSteps(): Promise<void> {
  const { values } = parseArgs({
    options: { only: { type: 'string' }, cloud: { type: 'string' }, terrain: { type: 'string' } },
  });
  const allFileNames = readdirSync(STEPS_DIRECTORY).sort();
  const fileNames = allFileNames.filter((fileName) => fileName.includes(values.only ?? ''));
  if (fileNames.length === 0) {
    throw new Error(`--only must match one of ${allFileNames.join(', ')}, received ${values.only}`);
  }
  for (const fileName of fileNames) {
    console.log(fileName);
    const step = (await import(pathToFileURL(join(STEPS_DIRECTORY, fileName)).href)) as DataStep;
    await step.runStep({ cloudPath: values.cloud, terrainPath: values.terrain });
  }
}

void runSteps();
