import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';
import { fill, press, see, shot, startJourney } from './harness';

const { world, open } = await startJourney();

async function chooseFromGallery(page: Page, buffers: Buffer[]) {
  const chooser = page.waitForEvent('filechooser');
  await press(page, 'Gallery');
  await (
    await chooser
  ).setFiles(buffers.map((buffer, at) => ({ name: `${at}.jpg`, mimeType: 'image/jpeg', buffer })));
}

const photo = async () => Buffer.from((await world.newPhoto()).base64, 'base64');

test('an owner builds a PG step by step and publishes it', async () => {
  const owner = await world.givenOwner();
  const page = await open('/owner', { as: owner, width: 360 });
  const finishStep = async (name: string, button = 'Save and next') => {
    await shot(page, `pg-editor-${name}`);
    await press(page, button);
  };
  await see(page, 'Add your first PG');
  await press(page, 'Add a PG');

  await press(page, 'Next');
  await see(page, 'Name is required.');
  await fill(page, 'PG name', 'Asha Nivas');
  await fill(page, 'PG phone', '98220 12345');
  await press(page, 'Women', 'radio');
  await shot(page, 'pg-editor-basics');
  await press(page, 'Choose a city');
  await press(page, /^Pune/);
  await fill(page, 'Locality', 'koth');
  await press(page, 'Kothrud');
  await fill(page, 'Address', '4 Karve Road');
  await press(page, 'Pin the middle');
  await finishStep('location');

  await press(page, 'Add rooms');
  await fill(page, 'Room numbers', '101-110');
  await fill(page, 'Monthly rent for one bed', '7,500');
  await shot(page, 'pg-editor-room-form');
  await press(page, 'Add 10 rooms');
  await see(page, '10 rooms, 20 beds');
  await finishStep('rooms', 'Next');

  await chooseFromGallery(page, [await photo(), await photo()]);
  await see(page, '2 of 15 photos');
  await page
    .getByRole('progressbar', { name: /Sending/ })
    .last()
    .waitFor({ state: 'detached' });
  await finishStep('photos');

  await press(page, 'Wi-Fi', 'checkbox');
  await fill(page, 'Anything else', 'Gym, Terrace');
  await finishStep('amenities');

  await fill(page, 'Lunch', 'Dal, rice');
  await press(page, 'Copy to every day');
  await finishStep('menu');

  await fill(page, 'Deposit', '10000');
  await fill(page, 'Gate time', '10 pm');
  await finishStep('terms');

  await press(page, 'Add a warden');
  await fill(page, 'Warden’s name', 'Lata More');
  await fill(page, 'Warden’s phone', '9822054321');
  await press(page, 'Save warden');
  await see(page, '+91 98220 54321');
  await finishStep('wardens', 'Next');

  await see(page, 'Seekers see as free');
  await finishStep('residents', 'Next');
  await see(page, '20 beds free');
  await finishStep('preview', 'Publish');
  await see(page, 'Seekers can find it');
  await shot(page, 'pg-editor-home');

  const [card] = (await world.visitor.must.get('/pgs', { q: 'Asha Nivas' })).items as { id: string }[];
  expect(await world.visitor.must.get(`/pgs/${card?.id}`)).toMatchObject({
    gender: 'women',
    locality: 'Kothrud',
    deposit: 10000,
    amenities: ['Wi-Fi', 'Gym', 'Terrace'],
    photoUrls: { length: 2 },
    menu: { length: 7 },
  });
});

test('a bad file, a lost connection and a 16th photo lose nothing', async () => {
  const owner = await world.givenOwner();
  const upload = async () => (await owner.must.upload('/uploads', await world.newPhoto())).url;
  const photoUrls = await Promise.all(Array.from({ length: 14 }, upload));
  const { pg } = await world.givenLivePg({ owner, photoUrls });
  const page = await open(`/owner/pg-editor/${pg.id}`, { as: owner });
  await press(page, 'All steps');
  await press(page, 'Photos');

  await chooseFromGallery(page, [Buffer.from('not a picture')]);
  await see(page, 'That file is not a photo we can read');
  await press(page, 'Remove photo 15');

  await world.setNetwork('offline');
  await chooseFromGallery(page, [await photo()]);
  await see(page, 'We cannot reach the server');
  await press(page, 'Gallery');
  await see(page, 'A PG can have at most 15 photos');
  await world.setNetwork('normal');
  await press(page, 'Retry photo 15');
  await page.getByRole('progressbar', { name: /Sending/ }).waitFor({ state: 'detached' });
  await press(page, 'Move photo 2 earlier');
  await press(page, 'Save and next');
  await see(page, 'Choose what every resident gets.');

  const [first, second, ...rest] = photoUrls;
  expect((await owner.must.get(`/owner/pgs/${pg.id}`)).photoUrls).toEqual([
    second,
    first,
    ...rest,
    expect.any(String),
  ]);
});
