import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';
import { fill, press, see, shot, startJourney } from './harness';
import { decide, openConsole } from './operator';

const { world, open } = await startJourney();

async function addDocument(page: Page, label: string, buffer?: Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await press(page, `${label} from gallery`);
  buffer ??= Buffer.from((await world.newPhoto()).base64, 'base64');
  await (await chooser).setFiles({ name: 'document.jpg', mimeType: 'image/jpeg', buffer });
}

async function replaceDocument(page: Page, label: string) {
  const uploaded = page.waitForResponse(/uploads\/private\//);
  await addDocument(page, label);
  await uploaded;
}

async function agreeAndSend(page: Page) {
  await press(page, /charge no brokerage/, 'checkbox');
  await shot(page, 'verification-summary');
  await press(page, 'Send documents');
  await see(page, 'Our team is checking your documents');
}

const found = async (q: string) => (await world.visitor.must.get('/pgs', { q })).items;

test('an owner is verified after one correction, takes a booking, and is suspended', async () => {
  const owner = await world.givenOwner({ verified: false });
  const { url } = await owner.must.upload('/uploads', await world.newPhoto());
  const place = await world.givenLivePg({ owner, name: 'Asha Nivas', photoUrls: [url] });
  const { pg } = place;

  const phone = await open('/owner', { as: owner, width: 360 });
  await see(phone, 'Not sent');
  await shot(phone, 'verification-home');
  await press(phone, 'Get verified');
  await see(phone, 'Never Aadhaar');
  await shot(phone, 'verification-needs');
  await press(phone, 'Next');
  await press(phone, 'Next');
  await see(phone, 'Legal name is required.');
  await fill(phone, 'Legal name', 'Meera A. Kulkarni');
  await press(phone, 'Next');
  await replaceDocument(phone, 'Photo ID');
  await addDocument(phone, 'Address proof', Buffer.from('not a picture'));
  await see(phone, 'not a photo');
  await shot(phone, 'verification-documents');
  await replaceDocument(phone, 'Address proof');
  await press(phone, 'Next');
  await press(phone, 'Send documents');
  await see(phone, 'Agree to charge no brokerage to continue.');
  await agreeAndSend(phone);
  await shot(phone, 'verification-waiting');
  expect(await found('Asha Nivas')).toEqual([]);

  const desk = await openConsole(open, await world.givenOperator());
  await see(desk, 'ID and address');
  await shot(desk, 'console-queue');
  await press(desk, 'Meera Kulkarni', 'link');
  await desk.getByRole('img', { name: 'Photo ID' }).waitFor();
  await shot(desk, 'console-owner');
  await decide(desk, 'Ask for changes', 'The ID is blurred.');

  await phone.goto('/owner');
  await see(phone, 'The ID is blurred.');
  await press(phone, 'Fix and resend');
  await press(phone, 'Next');
  await replaceDocument(phone, 'Photo ID');
  await press(phone, 'Next');
  await agreeAndSend(phone);

  await desk.reload();
  await decide(desk, 'Verify owner');
  await decide(desk, 'Accept address');
  await see(desk, 'Address checked');
  expect(await found('Asha Nivas')).toHaveLength(1);

  const seeker = await world.givenSeeker();
  const page = await open(`/pgs/${pg.id}`, { as: seeker });
  await see(page, 'Meera A. Kulkarni');
  await shot(page, 'verified-owner-row');
  await press(page, 'Verified. See what was checked');
  await see(page, 'lease for this address on 1 Mar 2027');
  await shot(page, 'verified-sheet');
  await press(page, 'Close');
  const { booking } = await world.givenConfirmedStay(place, { seeker, type: 'month' });
  await owner.must.post(`/bookings/${booking.id}/payments`, {
    amount: 5000,
    paidOn: '2027-03-01',
    method: 'cash',
    period: '2027-03',
  });

  await press(page, 'Report this PG');
  await press(page, 'Asked for brokerage', 'radio');
  await fill(page, 'Details (optional)', 'He wanted ₹2,000 on top.');
  await shot(page, 'report-sheet');
  await press(page, 'Send report');
  await see(page, 'Our team will look into it');

  await press(desk, 'Reports', 'link');
  await see(desk, 'He wanted ₹2,000 on top.');
  await press(desk, 'Asha Nivas', 'link');
  await decide(desk, 'Suspend owner', 'Took brokerage.');
  expect(await found('Asha Nivas')).toEqual([]);

  await page.goto(`/bookings/${booking.id}`);
  await see(page, 'Confirmed');
  await see(page, '₹5,000');
});
