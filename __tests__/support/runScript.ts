import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

export const PROJECT_ROOT = join(__dirname, '../..');

/** Runs an installed package's Node script offline and returns its standard output. */
export function runPackageScript(
  scriptPath: string,
  args: string[],
  cwd = PROJECT_ROOT,
  env: Record<string, string> = {},
): string {
  return execFileSync(process.execPath, [join(PROJECT_ROOT, 'node_modules', scriptPath), ...args], {
    cwd,
    encoding: 'utf8',
    stdio: 'pipe',
    env: {
      ...process.env,
      NODE_ENV: 'production',
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      ...env,
    },
  });
}
