import { actorFor, callerOver, type Actor } from '@pg-booking/fake-api/actor';
import { addDays, addMonths, dayIn, monthOf } from '@pg-booking/shared/rules/dates';
import type { PgDetail } from '@pg-booking/shared/schemas/pgs';
import type { Page } from 'playwright-core';
import sharp from 'sharp';
import { launchChromium } from './chromium';
import { press, pressDay, see } from './harness';
import { startDemo } from './realServer';
import { storeTokensOnce } from './storeTokensOnce';

// Makes the README's picture: five screens of the demo, side by side.
const OUTPUT = 'docs/screens.png';
const PHONE = { viewport: { width: 360, height: 760 }, deviceScaleFactor: 1.5 };

const [demo, browser] = await Promise.all([startDemo({ pgs: 600 }), launchChromium()]);

async function capture(path: string, prepare: (page: Page) => Promise<unknown>, as?: Actor) {
  const page = await browser.newPage({ baseURL: demo.url, ...PHONE });
  if (as) await page.addInitScript(storeTokensOnce, await as.signIn());
  await page.goto(path);
  await prepare(page);
  await page.waitForTimeout(1000); // Lets photos fade in.
  await page.getByText('You have new notifications').waitFor({ state: 'hidden' });
  return page.screenshot();
}

const showing = (text: string | RegExp) => (page: Page) => see(page, text);

async function choosingPune(page: Page) {
  await press(page, 'Pune');
  await see(page, /, Pune/);
}

const choosingNights = (today: string) => async (page: Page) => {
  const checkIn = dayIn(monthOf(addMonths(today, 1)), 10);
  await press(page, 'Next month');
  for (const day of [checkIn, addDays(checkIn, 3)]) await pressDay(page, day);
  await see(page, /3 nights/);
  await page.getByText('Dates', { exact: true }).evaluate((heading) => heading.scrollIntoView());
};

try {
  const visitor = callerOver(demo.call);
  const [seeker, owner] = await Promise.all([actorFor(demo, demo.seeker), actorFor(demo, demo.owner)]);
  const found = await visitor.must.get('/pgs', { city: 'pune', duration: 'day' });
  const [first] = found.items as { id: string }[];
  const pg = (await visitor.must.get(`/pgs/${first?.id}`)) as unknown as PgDetail;

  const screens = [
    await capture('/', choosingPune),
    await capture(`/pgs/${pg.id}`, showing(pg.name)),
    await capture(`/pgs/${pg.id}/day`, choosingNights(pg.today)),
    await capture('/my-pgs', showing(/^Confirmed$/), seeker),
    await capture('/owner', showing('Pending requests'), owner),
  ];
  await sharp(screens, { join: { across: screens.length, shim: 24, background: '#d5dbd9' } })
    .png({ palette: true })
    .toFile(OUTPUT);
  console.log(`Wrote ${OUTPUT}`);
} finally {
  await browser.close();
  await demo.stop();
}
