import { existsSync } from 'node:fs';
import path from 'node:path';

/** Returns $CHROMIUM_PATH if it is set, otherwise the `chromium` on PATH. */
export function getChromiumPath(): string {
  const chromiumPath =
    process.env.CHROMIUM_PATH ||
    process.env.PATH?.split(path.delimiter)
      .map((directory: string) => path.join(directory, 'chromium'))
      .find(existsSync);
  if (!chromiumPath) {
    throw new Error(
      'No `chromium` executable on PATH. Install Chromium, or set CHROMIUM_PATH to a Chromium or Chrome executable.',
    );
  }
  return chromiumPath;
}
