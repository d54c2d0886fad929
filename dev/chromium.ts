import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { env } from 'node:process';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe'];

function findChromiumOnPath(): string | undefined {
  return String(env.PATH)
    .split(delimiter)
    .flatMap((directory) => EXECUTABLE_NAMES.map((name) => join(directory, name)))
    .find((path) => existsSync(path));
}

export function getChromiumLaunchOptions(): { executablePath: string; args: string[] } {
  const executablePath = env.CHROMIUM_PATH ?? findChromiumOnPath();
  if (!executablePath) throw new Error('Chromium is not on PATH. Install it or set CHROMIUM_PATH.');
  return { executablePath, args: ['--disable-gpu', '--disable-quic'] };
}
