import { addDays, monthOf } from '@pg-booking/shared/rules/dates';
import { formatRupees } from '@pg-booking/shared/rules/money';
import { callerOver } from '@pg-booking/fake-api/actor';
import { sharingLabel } from '@pg-booking/shared/schemas/kinds';
import type { PgDetail } from '@pg-booking/shared/schemas/pgs';
import type { Page } from 'playwright-core';
import { afterAll, expect, onTestFailed, test } from 'vitest';
import { launchChromium } from './chromium';
import { fill, press, pressDay, see, shot } from './harness';
import { startDemo } from './realServer';

const SEEKER = { name: 'Nisha Verma', phone: '9876501234', password: 'Abc@12345' };

const [demo, browser] = await Promise.all([startDemo(), launchChromium()]);
const visitor = callerOver(demo.call);
const pageErrors: string[] = [];

afterAll(async () => {
  await browser.close();
  await demo.stop();
});

async function openPhone(name: string, path: string) {
  const page = await browser.newPage({ baseURL: demo.url, viewport: { width: 390, height: 844 } });
  page.setDefaultTimeout(20_000);
  page.on('pageerror', (error) => pageErrors.push(error.message));
  onTestFailed(() => shot(page, `failed-book-stay-${name}`));
  await page.goto(path);
  return page;
}

/** One of the sample owner's PGs, and a sharing type whose cheapest rooms have beds to spare. */
async function findRoomyPg() {
  const { items } = await visitor.must.get('/pgs', { city: 'pune', duration: 'day' });
  for (const { id } of items as { id: string }[]) {
    const pg = (await visitor.must.get(`/pgs/${id}`)) as unknown as PgDetail;
    for (const { sharing, bedsFree, dayTiers, monthTiers } of pg.sharingTypes) {
      const [day, month] = [dayTiers[0], monthTiers[0]];
      if (pg.allowsMonth && sharing > 1 && day && month && month.bedsFree > sharing)
        return { pg, sharing, bedsFree, day, month };
    }
  }
  throw new Error('No sample PG in Pune has beds to spare.');
}

async function approveMostUrgent(owner: Page, beds: number) {
  await owner.goto('/owner');
  await owner
    .getByRole('button', { name: `${SEEKER.name}, Pending Approval` })
    .first()
    .click();
  await press(owner, 'Approve');
  const rooms = [];
  // The sample's rooms are part full, so two beds may take two rooms.
  for (let placed = 0; placed < beds;) {
    const room = owner.getByRole('radio', { name: /^Room /, checked: false }).first();
    const label = String(await room.getAttribute('aria-label'));
    await room.click();
    await owner.getByRole('radio', { name: label, checked: true }).waitFor();
    rooms.push(label.slice(0, label.indexOf(',')));
    placed += Number(/(\d+) beds? free/.exec(label)?.[1]);
  }
  await press(owner, 'Confirm booking');
  await see(owner, /^Approved into/);
  return rooms;
}

test(
  'a new seeker books a day stay and a monthly stay, and the owner approves both',
  { timeout: 240_000 },
  async () => {
    const { pg, sharing, bedsFree, day, month } = await findRoomyPg();
    const checkOut = addDays(pg.today, 3);
    const total = formatRupees(day.rate * 2 * 3);
    const sharingType = new RegExp(`^${sharingLabel(sharing)},`);

    const seeker = await openPhone('seeker', '/profile');
    await press(seeker, 'Sign in');
    await fill(seeker, 'Phone number', SEEKER.phone);
    await press(seeker, 'Send code');
    await fill(seeker, '6-digit code', await demo.codeFor(SEEKER.phone));
    await press(seeker, 'Continue');
    await fill(seeker, 'Your name', SEEKER.name);
    await fill(seeker, 'Password', SEEKER.password);
    await press(seeker, 'Agree and create account');

    await press(seeker, 'Explore', 'tab');
    await fill(seeker, 'Search', pg.name);
    await seeker.keyboard.press('Enter');
    await seeker.getByRole('button', { name: pg.name }).filter({ hasText: pg.locality }).first().click();
    await press(seeker, 'Book a day stay');
    await press(seeker, sharingType, 'radio');
    await press(seeker, 'More beds');
    await pressDay(seeker, pg.today);
    if (monthOf(checkOut) !== monthOf(pg.today)) await press(seeker, 'Next month');
    await pressDay(seeker, checkOut);
    await see(seeker, total);
    await press(seeker, 'Submit request');
    await see(seeker, 'Pending Approval');
    const dayStay = seeker.url();

    await seeker.goto(`/pgs/${pg.id}`);
    await press(seeker, 'Request monthly stay');
    await press(seeker, sharingType, 'radio');
    await fill(seeker, 'Move-in date', checkOut);
    await press(seeker, 'Submit request');
    await see(seeker, 'Pending Approval');

    const owner = await openPhone('owner', '/sign-in');
    await press(owner, 'Use password instead');
    await fill(owner, 'Phone number', demo.owner.phone);
    await fill(owner, 'Password', demo.owner.password);
    await press(owner, 'Sign in');
    await see(owner, 'Pending requests');
    await shot(owner, 'demo-owner-home');
    const dayRooms = await approveMostUrgent(owner, 2);
    const monthlyRooms = await approveMostUrgent(owner, 1);

    await seeker.goto('/my-pgs');
    await see(seeker, /^Confirmed$/);
    await shot(seeker, 'demo-my-pgs');
    await press(seeker, /Confirmed, From/);
    for (const text of [...monthlyRooms, formatRupees(month.rate)]) await see(seeker, text);

    await seeker.goto(dayStay);
    for (const text of [/^Confirmed$/, ...dayRooms, /^Warden\s\+91/, total]) await see(seeker, text);
    await seeker.getByRole('button', { name: 'Call warden' }).waitFor();
    await shot(seeker, 'demo-day-stay');

    await seeker.goto(`/pgs/${pg.id}`);
    await see(seeker, new RegExp(`^${bedsFree - 2} beds? free$`));
    expect(await visitor.must.get(`/pgs/${pg.id}/availability`, { date: pg.today, sharing })).toMatchObject({
      bedsFree: bedsFree - 2,
    });
    expect(pageErrors).toEqual([]);
  },
);
