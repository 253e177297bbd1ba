import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { chromium } from 'playwright-core';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable', 'chrome'];

/** Starts the browser at `CHROME_PATH`, or else one on the PATH, or else Playwright's own. */
export function launchChromium() {
  const onPath = (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap((folder) => NAMES.map((name) => join(folder, name)));
  return chromium.launch({
    executablePath: process.env.CHROME_PATH || onPath.find((path) => existsSync(path)),
  });
}
