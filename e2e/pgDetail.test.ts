import { test } from 'vitest';
import { press, see, shot, startJourney } from './harness';

const { world, open } = await startJourney();

test('a seeker looks through a PG’s photos', async () => {
  const owner = await world.givenOwner();
  const upload = async () => (await owner.must.upload('/uploads', await world.newPhoto())).url;
  const place = await world.givenLivePg({
    owner,
    photoUrls: [await upload(), await upload(), await upload()],
    rooms: [
      { label: 'Non-AC' },
      { label: 'AC', monthlyRent: 11999, dayRate: 750 },
      { sharing: 1, monthlyRent: 15000 },
    ],
    amenities: ['Wi-Fi', 'Attached bathroom', 'Power backup'],
    menu: [{ weekday: 1, meal: 'lunch', items: 'Rajma, rice, roti and salad' }],
    gateTime: '10:30 pm',
    visitors: 'In the lounge until 8 pm',
  });
  const page = await open(`/pgs/${place.pg.id}`, { as: await world.givenSeeker(), width: 360 });
  await see(page, '4 beds free');
  await shot(page, 'pg-detail');

  await page.mouse.move(300, 180);
  await page.mouse.down();
  await page.mouse.move(40, 180, { steps: 10 });
  await page.mouse.up();
  await see(page, '2 / 3');
  await press(page, 'Open photo 2 of 3');
  await press(page, 'Next photo');
  await see(page, '3 / 3');
  await shot(page, 'pg-detail-photos');
  await press(page, 'Close photos');

  for (const section of ['For a monthly stay', 'Send feedback to the owner']) {
    await page.getByText(section).scrollIntoViewIfNeeded();
    await shot(page, `pg-detail-${section.split(' ')[0]}`);
  }
});

test('free beds refresh while the page stays open', async () => {
  const place = await world.givenLivePg();
  const page = await open('/');
  await page.clock.install();
  await page.goto(`/pgs/${place.pg.id}`);
  await see(page, '4 beds free');

  await world.givenConfirmedStay(place, { type: 'month' });
  await page.clock.fastForward(15_000);

  await see(page, '3 beds free');
});
