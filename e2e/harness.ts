import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { startFakeApi } from '@pg-booking/fake-api';
import type { Actor } from '@pg-booking/fake-api/actor';
import { START_TIME } from '@pg-booking/fake-api/world';
import { formatDay, type Day } from '@pg-booking/shared/rules/dates';
import type { BrowserContextOptions, Page } from 'playwright-core';
import { afterAll, afterEach, beforeEach, expect } from 'vitest';
import { launchChromium } from './chromium';
import { storeTokensOnce } from './storeTokensOnce';

const fromRoot = (path: string) => resolve(import.meta.dirname, '..', path);
const ifBuilt = (path: string) => (existsSync(fromRoot(path)) ? fromRoot(path) : undefined);

const builtFrontEnds = () => ({
  web: ifBuilt(process.env.WEB_BUILD ?? 'dist/web'),
  console: ifBuilt(process.env.CONSOLE_BUILD ?? 'dist/console'),
});

export async function shot(page: Page, name: string) {
  await page.waitForTimeout(400); // Lets sheets and photos settle.
  await page.screenshot({ path: fromRoot(`screenshots/${name}.png`) });
}

// Screens under the top one stay in the page, so these look only at what shows.
export const see = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true }).first().waitFor();

export const press = (page: Page, name: string | RegExp, role: Parameters<Page['getByRole']>[0] = 'button') =>
  page.getByRole(role, { name, exact: true }).last().click();

export const pressDay = (page: Page, day: Day) =>
  press(page, new RegExp(`^${formatDay(day, 'D MMMM YYYY')}`));

export const fill = (page: Page, name: string | RegExp, text: string) =>
  page.getByLabel(name, { exact: true }).filter({ visible: true }).last().fill(text);

interface OpenOptions extends BrowserContextOptions {
  as?: Actor;
  width?: number;
}

/** One API and one browser for the test file. An uncaught error in a page fails its test. */
export async function startJourney(options: Parameters<typeof startFakeApi>[0] = {}) {
  const [world, browser] = await Promise.all([
    startFakeApi({ frontEnds: builtFrontEnds(), ...options }),
    launchChromium(),
  ]);
  const pageErrors: string[] = [];

  beforeEach(async () => {
    await Promise.all([world.setTime(START_TIME), world.setNetwork('normal')]);
  });
  afterEach(async ({ task }) => {
    for (const [at, context] of browser.contexts().entries()) {
      const [page] = context.pages();
      if (page && task.result?.state === 'fail')
        await shot(page, `failed-${task.name.replace(/\W+/g, '-').slice(0, 40)}-${at}`);
      await context.close();
    }
    expect(pageErrors.splice(0)).toEqual([]);
  });
  afterAll(async () => {
    await browser.close();
    await world.close();
  });

  /** Opens a link on a new device: a phone-sized window, as a visitor or signed in. */
  async function open(path: string, { as, width = 390, ...device }: OpenOptions = {}) {
    const context = await browser.newContext({
      baseURL: world.url,
      viewport: { width, height: 844 },
      ...device,
    });
    context.setDefaultTimeout(20_000);
    if (as) await context.addInitScript(storeTokensOnce, await as.signIn());
    const page = await context.newPage();
    page.on('pageerror', (error) => pageErrors.push(error.stack ?? error.message));
    await page.goto(path);
    return page;
  }

  return { world, open };
}
