import type { Page, Route } from 'playwright-core';
import { beforeAll, expect, test } from 'vitest';
import { fill, press, see, shot, startJourney } from './harness';

const { world, open } = await startJourney();

/** The cards' names from the top down. The list recycles its rows, so their order in the page means nothing. */
const listed = (page: Page) =>
  page
    .getByTestId('pg-card')
    .filter({ visible: true })
    .evaluateAll((cards) =>
      cards
        .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
        .map((card) => (card as HTMLElement).innerText.match(/\p{L}.*/u)?.[0]),
    );
const expectListed = (page: Page, names: string[]) =>
  expect.poll(() => listed(page), { timeout: 20_000 }).toEqual(names);

beforeAll(async () => {
  const owner = await world.givenOwner();
  const { url } = await owner.must.upload('/uploads', await world.newPhoto());
  for (const [name, gender, monthlyRent, locality, lat, lng] of [
    ['Sakhi Niwas', 'women', 5000, 'Deccan', 18.52, 73.845],
    ['Gulmohar Ladies PG', 'women', 7500, 'Kothrud', 18.5074, 73.8077],
    ['Mother’s Nest', 'women', 9000, 'Baner', 18.559, 73.786],
    ['Orchid Residency', 'women', 15000, 'Deccan', 18.521, 73.846],
    ['Sahyadri Boys PG', 'men', 6000, 'Hadapsar', 18.5, 73.93],
  ] as const) {
    const terms = { deposit: 10000, gateTime: '10 pm', amenities: ['Wi-Fi', 'CCTV'], photoUrls: [url] };
    await world.givenLivePg({ owner, name, gender, locality, lat, lng, rooms: [{ monthlyRent }], ...terms });
  }
});

async function dragThumb(page: Page, name: string, dx: number) {
  const thumb = page.getByRole('slider', { name });
  await thumb.hover();
  const { x, y } = (await thumb.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(x + 22 + dx, y + 60, { steps: 12 });
  expect.soft((await thumb.boundingBox())?.y).toBeCloseTo(y, -1);
  await page.mouse.up();
  return thumb;
}

test('acceptance checks 4 and 5: a student finds women’s PGs near her college within budget, compares three and sends one home', async () => {
  const inNashik = {
    geolocation: { latitude: 19.997, longitude: 73.79 },
    permissions: ['geolocation', 'clipboard-read', 'clipboard-write'],
  };
  const page = await open('/', { width: 360, ...inNashik });
  await see(page, /km from you/);
  await press(page, 'Change city: All cities');
  await shot(page, 'search-cities');
  await fill(page, 'Search cities', 'poona');
  await press(page, 'Pune, Maharashtra · 5 PGs');
  await see(page, /5 PGs in Pune/);
  await shot(page, 'search-explore');

  await press(page, 'Filters');
  await press(page, 'Women', 'radio');
  const highest = await dragThumb(page, 'Highest rent', -320);
  await see(page, '₹0 – ₹500');
  for (const key of ['PageUp', 'PageUp', 'ArrowLeft']) await highest.press(key);
  await see(page, '₹0 – ₹10,000');
  await shot(page, 'search-filters');
  await press(page, 'Apply');

  await press(page, /^Sort/);
  await press(page, /^Nearest to a place/);
  await page.getByTestId('map').click();
  await shot(page, 'search-pin');
  await press(page, 'Show PGs near this pin');
  await expectListed(page, ['Sakhi Niwas', 'Gulmohar Ladies PG', 'Mother’s Nest']);
  await see(page, /km from your pin/);

  for (const name of ['Sakhi Niwas', 'Gulmohar Ladies PG', 'Mother’s Nest'])
    await press(page, `Add ${name} to shortlist`);
  await press(page, 'Shortlist');
  await see(page, 'Compare 3 PGs');
  await shot(page, 'search-shortlist');
  await press(page, 'Compare 3 PGs');
  await see(page, '₹17,500');
  await shot(page, 'search-compare');

  await press(page, 'Open Sakhi Niwas');
  await press(page, 'Share this PG');
  await see(page, 'Copied. Paste it into a message.');
  const message = await page.evaluate(() => navigator.clipboard.readText());
  const [title, price, link = ''] = message.split('\n');
  expect([title, price]).toEqual(['Sakhi Niwas (Women), Deccan, Pune', 'From ₹5,000 a month · ₹600 a night']);
  await see(await open(link), 'Rooms and prices');
});

test('acceptance check 10: with location denied, a city picker appears and no distances show', async () => {
  const page = await open('/', { permissions: [] });
  await see(page, 'Pick a city');
  await shot(page, 'search-denied');
  await press(page, 'Pune');
  await fill(page, 'Search', 'koth');
  await expectListed(page, ['Gulmohar Ladies PG']);
  await see(page, 'Locality in Pune');
  await shot(page, 'search-suggestions');
  expect(await page.getByText(/from you/).count()).toBe(0);
});

test('the map splits a cluster, opens a mini card, follows a drag and returns to the user', async () => {
  const page = await open('/', {
    geolocation: { latitude: 18.51, longitude: 73.84 },
    permissions: ['geolocation'],
  });
  await see(page, /km from you/);
  await press(page, 'Map');
  await see(page, '5 PGs in this area');
  await press(page, '3 PGs here');
  await see(page, '3 PGs in this area');
  await press(page, 'Gulmohar Ladies PG, from ₹7,500 a month');
  await page.getByRole('button', { name: /^Gulmohar.*3\.4 km from you.*₹7,500.*2 beds free/ }).waitFor();
  await shot(page, 'search-map');

  await page.mouse.move(20, 300);
  await page.mouse.down();
  await page.mouse.move(380, 300, { steps: 8 });
  await page.mouse.up();
  await see(page, /^[01] PGs? in this area/);

  await press(page, 'Near me');
  await see(page, '2 PGs in this area');
});

test('a list keeps its place and its pages while another screen covers it', async () => {
  const owner = await world.givenOwner();
  const inMumbai = { owner, city: 'mumbai', locality: 'Andheri', lat: 19.11, lng: 72.87, rooms: [{}] };
  for (let at = 1; at <= 22; at++) await world.givenLivePg({ ...inMumbai, name: `Sea View ${at}` });
  const page = await open('/');
  const laterPages: string[] = [];
  page.on('request', (request) => request.url().includes('cursor=') && laterPages.push(request.url()));
  await press(page, 'Mumbai');
  await see(page, /22 PGs in Mumbai/);
  await expect.poll(async () => (await listed(page)).length).toBeGreaterThan(1);
  const [, second] = await listed(page);
  const card = page.getByRole('button', { name: new RegExp(`^${second} `) });
  await card.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  const before = await card.boundingBox();

  await card.click();
  await press(page, 'Add this PG to shortlist');
  await press(page, 'Back');

  await expect.poll(() => card.boundingBox()).toEqual(before);
  expect(laterPages).toEqual([]);
});

test('a slow reply to an old search never replaces the newer one', async () => {
  const page = await open('/');
  const oldSearch = /\/api\/pgs\?.*q=deccan/;
  const held = new Promise<Route>((hold) => void page.route(oldSearch, hold));
  await fill(page, 'Search', 'deccan');
  const oldRequest = await held;
  await fill(page, 'Search', 'baner');
  await expectListed(page, ['Mother’s Nest']);

  const lateReply = page.waitForResponse(oldSearch);
  await oldRequest.continue();
  await (await lateReply).finished();
  await shot(page, 'search-late-reply');
  expect(await listed(page)).toEqual(['Mother’s Nest']);
});

test('the last results show at start, before the server answers', async () => {
  const page = await open('/');
  await press(page, 'Pune');
  await see(page, /5 PGs in Pune/);
  await expect
    .poll(() => page.evaluate(() => Object.keys(localStorage).join()))
    .toMatch(/\/pgs{"city":"pune"/);

  await page.route('**/api/pgs?*', () => undefined);
  await page.reload();
  await page.getByTestId('pg-card').first().waitFor();
});
