import { AMENITIES } from '@pg-booking/shared/schemas/kinds';
import { beforeAll, test } from 'vitest';
import { audit } from './audit';
import { fill, press, see, startJourney } from './harness';

const { world, open } = await startJourney();

const LONG_NAME = 'Sri Lakshmi Venkateswara Luxury Executive Ladies PG | Near Tech Park (AC) #2';
const HINDI_NAME = 'श्री गणेश महिला छात्रावास';
const IN_PUNE = { geolocation: { latitude: 18.51, longitude: 73.84 }, permissions: ['geolocation'] };
const MAP = '[data-testid=map], [data-testid=map] ~ *';
const ids: string[] = [];

beforeAll(async () => {
  const owner = await world.givenOwner();
  const upload = async () => (await owner.must.upload('/uploads', await world.newPhoto())).url;
  const dearest = {
    name: LONG_NAME,
    locality: 'Sarvepalli Radhakrishnan Nagar Extension',
    category: 'premium',
    deposit: 1_000_000,
    rooms: [1, 2, 3, 4].map((sharing) => ({
      sharing,
      label: 'AC',
      monthlyRent: 1_000_000,
      dayRate: 1_000_000,
    })),
    amenities: AMENITIES,
    menu: [{ weekday: 1, meal: 'lunch', items: 'राजमा, चावल, रोटी और सलाद' }],
    gateTime: '10:30 pm',
    visitors: 'Family only, in the lounge until 8 pm',
    houseRules: 'No smoking indoors. रात 11 बजे के बाद शांति रखें।',
    photoUrls: [await upload(), await upload()],
    lat: 18.511,
    lng: 73.841,
  };
  for (const fields of [
    dearest,
    { name: HINDI_NAME, allowsDay: false, lat: 18.46 },
    { name: 'Nest', lat: 18.56 },
  ])
    ids.push((await world.givenLivePg({ owner, ...fields })).pg.id);
});

test('Explore, its sheets and the map fit a small phone and large text', async () => {
  const page = await open('/', IN_PUNE);
  await press(page, 'Change city: All cities');
  await see(page, 'Maharashtra · 3 PGs');
  await audit(page, 'cities');
  await press(page, /^Pune, /);
  await see(page, /3 PGs in Pune/);
  await audit(page, 'explore');

  for (const [button, name] of [
    ['Filters', 'filters'],
    [/^Sort/, 'sort'],
  ] as const) {
    await press(page, button);
    await audit(page, name);
    await press(page, 'Close');
    await page.getByRole('dialog').waitFor({ state: 'detached' });
  }

  await fill(page, 'Search', 'Kothrudd');
  await see(page, 'Did you mean Kothrud?');
  await audit(page, 'explore-empty');
  await press(page, 'Clear search');

  await press(page, 'Map');
  await press(page, /^Sri Lakshmi.* a month$/);
  await see(page, '10 beds free');
  await audit(page, 'map', { ignore: MAP });
});

test('the shortlist, the comparison and a PG’s page fit a small phone and large text', async () => {
  const page = await open('/', { permissions: [] });
  await see(page, 'Pick a city');
  await audit(page, 'explore-no-location');
  for (const id of ids) {
    await page.goto(`/pgs/${id}`);
    await press(page, 'Add this PG to shortlist');
  }
  await page.goto('/shortlist');
  await see(page, 'Compare 3 PGs');
  await audit(page, 'shortlist');
  await press(page, 'Compare 3 PGs');
  await see(page, '₹20,00,000');
  await audit(page, 'compare');

  await press(page, `Open ${LONG_NAME}`);
  await see(page, 'No reviews yet');
  await audit(page, 'pg-page', { ignore: MAP });
});
