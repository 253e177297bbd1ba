import type { Page } from 'playwright-core';
import { beforeAll, expect, test } from 'vitest';
import { fill, press, see, shot, startJourney } from './harness';

const { world, open } = await startJourney();

const listed = async (page: Page) => {
  const cards = await page.getByRole('button', { name: /beds? free/ }).all();
  const placed = await Promise.all(
    cards.map(async (card) => ({
      label: await card.getAttribute('aria-label'),
      top: (await card.boundingBox())?.y ?? 0,
    })),
  );
  return placed.sort((a, b) => a.top - b.top).map(({ label }) => label?.split(',')[0]);
};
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
  await page.getByRole('button', { name: /^Gulmohar.*2 beds free.*3\.4 km from you/ }).waitFor();
  await shot(page, 'search-map');

  await page.mouse.move(20, 300);
  await page.mouse.down();
  await page.mouse.move(380, 300, { steps: 8 });
  await page.mouse.up();
  await see(page, /^[01] PGs? in this area/);

  await press(page, 'Near me');
  await see(page, '2 PGs in this area');
});
