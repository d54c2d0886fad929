import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

const PROJECT_ROOT = join(__dirname, '../..');

/** Paths of the large grids that are not in the repository. */
export interface StepOptions {
  cloudPath: string | undefined;
  terrainPath: string | undefined;
}

export interface DataStep {
  runStep(options: StepOptions): void | Promise<void>;
}

export function writeProjectFile(relativePath: string, content: string | Buffer): void {
  const outputPath = join(PROJECT_ROOT, relativePath);
  mkdirSync(dirname(outputPath), { recursive: true });
  writeFileSync(outputPath, content);
  console.log(`  ${relativePath}: ${Math.ceil(Buffer.byteLength(content) / 1024)} KB`);
}

export function writeBundledTable(fileName: string, table: unknown): void {
  writeProjectFile(`database/bundled/${fileName}`, `${JSON.stringify(table)}\n`);
}
