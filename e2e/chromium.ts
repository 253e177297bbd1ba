import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { chromium } from 'playwright-core';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable', 'chrome'];
const MAC_CHROME = '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome';

/** The browser at `CHROME_PATH`, or else an installed one, or else Playwright's own. */
export function findChromium() {
  const onPath = (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap((folder) => NAMES.map((name) => join(folder, name)));
  return (
    process.env.CHROME_PATH ||
    [...onPath, MAC_CHROME, chromium.executablePath()].find((path) => existsSync(path))
  );
}

export const launchChromium = () => chromium.launch({ executablePath: findChromium() });
