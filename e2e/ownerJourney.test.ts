import { PASSWORD } from '@pg-booking/fake-api/world';
import type { Page } from 'playwright-core';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { fill, press, see, shot, startJourney } from './harness';
import { decide, openConsole } from './operator';
import { cameraPhotos, chooseFiles, differenceBetween, photosSent } from './pictures';

const { world, open } = await startJourney();
const photos = await cameraPhotos();

async function signUpAsOwner() {
  const phone = world.newPhone();
  const page = await open('/sign-in', { width: 360 });
  await fill(page, 'Phone number', phone.slice(3));
  await press(page, 'Send code');
  await see(page, 'Enter your code');
  await fill(page, '6-digit code', String(await world.codeFor(phone)));
  await press(page, 'Continue');
  await press(page, /List my PG/, 'radio');
  await fill(page, 'Your name', 'Meera Kulkarni');
  await fill(page, 'Password', PASSWORD);
  await press(page, 'Agree and create account');
  await see(page, 'Add your first PG');
  await shot(page, 'journey-new-owner');
  return page;
}

async function buildPg(page: Page) {
  const finishStep = async (name: string, button = 'Save and next') => {
    await shot(page, `journey-${name}`);
    await press(page, button);
  };
  await press(page, 'Add a PG');
  await fill(page, 'PG name', 'Asha Nivas');
  await fill(page, 'PG phone', '98220 12345');
  await press(page, 'Women', 'radio');
  await press(page, 'Choose a city');
  await press(page, /^Pune/);
  await fill(page, 'Locality', 'koth');
  await press(page, 'Kothrud');
  await fill(page, 'Address', '4 Karve Road');
  await press(page, 'Pin the middle');
  await finishStep('basics');

  await press(page, 'Add rooms');
  await fill(page, 'Room numbers', '101-110');
  await fill(page, 'Monthly rent for one bed', '7,500');
  await press(page, 'Add 10 rooms');
  await see(page, '10 rooms, 20 beds');
  await finishStep('rooms', 'Next');

  await chooseFiles(page, 'Gallery', photos);
  await see(page, `${photos.length} of 15 photos`);
  await photosSent(page);
  await finishStep('photos');

  await press(page, 'Wi-Fi', 'checkbox');
  await fill(page, 'Anything else', 'Gym, Terrace');
  await finishStep('amenities');

  await fill(page, 'Lunch', 'Dal, rice');
  await press(page, 'Copy to every day');
  await finishStep('menu');

  await fill(page, 'Deposit', '10000');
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
  await see(page, 'Goes live once you are verified');
}

async function addDocument(page: Page, label: string) {
  const shown = page.waitForResponse(/uploads\/private\//);
  const buffer = Buffer.from((await world.newPhoto()).base64, 'base64');
  await chooseFiles(page, `${label} from gallery`, [{ name: 'document.jpg', buffer }]);
  await shown;
}

async function sendDocuments(page: Page, labels: string[]) {
  await press(page, 'Next');
  for (const label of labels) await addDocument(page, label);
  await press(page, 'Next');
  await press(page, /charge no brokerage/, 'checkbox');
  await press(page, 'Send documents');
  await see(page, 'Our team is checking your documents');
}

async function searchForPg(page: Page) {
  await page.goto('/');
  const answered = page.waitForResponse(/api\/pgs\?.*q=Asha/);
  await fill(page, 'Search', 'Asha Nivas');
  await page.keyboard.press('Enter');
  await answered;
}

async function expectStoredWell(pgId: string) {
  const pg = await world.visitor.must.get(`/pgs/${pgId}`);
  expect(pg).toMatchObject({
    gender: 'women',
    locality: 'Kothrud',
    deposit: 10000,
    amenities: ['Wi-Fi', 'Gym', 'Terrace'],
    menu: { length: 7 },
  });
  for (const [at, { scene }] of photos.entries()) {
    const reply = await fetch(world.url + (pg.photoUrls as string[])[at]);
    const stored = sharp(await reply.arrayBuffer());
    expect((await stored.metadata()).exif).toBeUndefined();
    expect(await differenceBetween(stored, scene)).toBeLessThan(5);
  }
}

test('an owner signs up, lists a PG, is verified after one correction, takes a booking and is suspended', async () => {
  const owner = await signUpAsOwner();
  await buildPg(owner);
  await press(owner, 'Get verified');
  await press(owner, 'Next');
  await fill(owner, 'Legal name', 'Meera A. Kulkarni');
  await sendDocuments(owner, ['Photo ID', 'Address proof']);

  const seeker = await open('/', {
    as: await world.givenSeeker(),
    geolocation: { latitude: 18.52, longitude: 73.85 },
    permissions: ['geolocation'],
  });
  await searchForPg(seeker);
  await see(seeker, 'No PGs match');

  const desk = await openConsole(open, await world.givenOperator());
  await press(desk, 'Meera Kulkarni', 'link');
  await desk.getByRole('img', { name: 'Photo ID' }).waitFor();
  await shot(desk, 'journey-console');
  await decide(desk, 'Ask for changes', 'The ID is blurred.');

  await owner.goto('/owner');
  await see(owner, 'The ID is blurred.');
  await shot(owner, 'journey-changes-needed');
  await press(owner, 'Fix and resend');
  await sendDocuments(owner, ['Photo ID']);

  await desk.reload();
  await decide(desk, 'Verify owner');
  await decide(desk, 'Ask for proof', 'The bill shows another street.');
  await owner.goto('/owner');
  await press(owner, /Send another address proof/);
  await see(owner, 'The bill shows another street.');
  await chooseFiles(owner, 'Address proof for Asha Nivas from gallery', photos.slice(0, 1));
  await see(owner, 'Waiting for a check');
  await desk.reload();
  await desk.getByRole('article').getByRole('img', { name: 'Address proof' }).waitFor();
  await decide(desk, 'Accept address');

  await searchForPg(seeker);
  await press(seeker, 'Verified. See what was checked');
  await see(seeker, 'in the name of Meera A. Kulkarni on 1 Mar 2027');
  await see(seeker, 'lease for this address on 1 Mar 2027');
  await press(seeker, 'Close');
  await shot(seeker, 'journey-card');
  await press(seeker, /^Asha Nivas.*beds free/);
  await see(seeker, 'Visit before you pay');
  await expectStoredWell(String(seeker.url().split('/').at(-1)));
  await press(seeker, 'Report this PG');
  await press(seeker, 'Asked for brokerage', 'radio');
  await fill(seeker, 'Details (optional)', 'She wanted ₹2,000 on top.');
  await press(seeker, 'Send report');
  await see(seeker, 'Our team will look into it');
  await press(seeker, 'Request monthly stay');
  await press(seeker, /^2-sharing/, 'radio');
  await fill(seeker, 'Move-in date', '2027-03-01');
  await press(seeker, 'Submit request');
  await see(seeker, 'Pending Approval');
  const stay = seeker.url();

  await owner.goto('/owner');
  await press(owner, /Asha Rao, Pending Approval/);
  await press(owner, 'Approve');
  await press(owner, /^Room 101/, 'radio');
  await press(owner, 'Confirm booking');
  await see(owner, 'Approved into room 101');

  await press(desk, 'Reports', 'link');
  await see(desk, 'She wanted ₹2,000 on top.');
  await press(desk, 'Asha Nivas', 'link');
  await decide(desk, 'Suspend owner', 'Took brokerage.');
  await searchForPg(seeker);
  await see(seeker, 'No PGs match');

  await owner.reload();
  await press(owner, 'Record payment');
  await fill(owner, 'Amount', '5000');
  await press(owner, 'Save payment');
  await see(owner, '₹5,000');
  await owner.goto('/owner');
  await see(owner, 'Took brokerage.');
  await shot(owner, 'journey-suspended');
  await seeker.goto(stay);
  for (const text of ['Confirmed', 'Lata More', '₹5,000']) await see(seeker, text);
});
