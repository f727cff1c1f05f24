import { execSync } from 'node:child_process';

/** Returns `CHROMIUM_PATH`, or else the `chromium` on the search path. */
export function findChromiumPath(): string {
  return process.env.CHROMIUM_PATH ?? execSync('command -v chromium', { encoding: 'utf8' }).trim();
}
