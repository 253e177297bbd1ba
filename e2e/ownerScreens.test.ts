import { unfitFiles } from '@pg-booking/fake-api/cameraPhoto';
import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';
import { audit } from './audit';
import { fill, press, see, shot, startJourney } from './harness';
import { chooseFiles, photosSent } from './pictures';

const { world, open } = await startJourney();

const LONG_NAME = 'Sri Lakshmi Venkateshwara Luxury Co-living PG for Working Women | श्री निवास';
const MAP = { ignore: '[data-testid="map"]' };

const photo = async () => ({
  name: 'room.jpg',
  buffer: Buffer.from((await world.newPhoto()).base64, 'base64'),
});

async function jumpTo(page: Page, step: string) {
  await press(page, 'All steps');
  await press(page, new RegExp(`^${step},`));
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}

test('unfit files, a lost connection and a 16th photo lose nothing', async () => {
  const owner = await world.givenOwner();
  const upload = async () => (await owner.must.upload('/uploads', await world.newPhoto())).url;
  const photoUrls = await Promise.all(Array.from({ length: 13 }, upload));
  const { pg } = await world.givenLivePg({ owner, photoUrls });
  const page = await open(`/owner/pg-editor/${pg.id}`, { as: owner });
  await jumpTo(page, 'Photos');
  await press(page, 'Make photo 2 the cover');
  await chooseFiles(page, 'Gallery', [await photo()]);
  await see(page, '14 of 15 photos');

  for (const file of await unfitFiles()) {
    await chooseFiles(page, 'Gallery', [file]);
    const refusal = page.getByRole('alert').filter({ hasText: `${file.name} was not added` });
    expect(await refusal.textContent()).toContain(file.says);
    await see(page, '14 of 15 photos');
  }
  await shot(page, 'editor-refusal');

  await world.setNetwork('offline');
  await chooseFiles(page, 'Gallery', [await photo()]);
  await see(page, 'We cannot reach the server');
  await press(page, 'Gallery');
  await see(page, 'A PG can have at most 15 photos');
  await world.setNetwork('normal');
  await press(page, 'Retry photo 15');
  await photosSent(page);
  await press(page, 'Save and next');
  await see(page, 'Choose what every resident gets.');

  const [first, second, ...rest] = photoUrls;
  const added = [expect.any(String), expect.any(String)];
  expect((await owner.must.get(`/owner/pgs/${pg.id}`)).photoUrls).toEqual([second, first, ...rest, ...added]);
});

test('every step of the editor fits a small phone and large text', async () => {
  const owner = await world.givenOwner();
  const { url } = await owner.must.upload('/uploads', await world.newPhoto());
  const dearest = { monthlyRent: 1_000_000, dayRate: 1_000_000, label: 'वातानुकूलित' };
  const { pg } = await world.givenLivePg({
    owner,
    name: LONG_NAME,
    rooms: [dearest, dearest],
    photoUrls: [url],
    deposit: 1_000_000,
    menu: [{ weekday: 1, meal: 'lunch', items: 'दाल, चावल, रोटी' }],
  });
  const page = await open(`/owner/pg-editor/${pg.id}`, { as: owner, width: 360 });
  async function auditSheet(button: string | RegExp, name: string) {
    await press(page, button);
    await audit(page, `editor-${name}`);
    await press(page, 'Close');
    await page.getByRole('dialog').waitFor({ state: 'detached' });
  }

  await auditSheet('All steps', 'steps');
  for (const step of ['basics', 'rooms', 'photos', 'amenities', 'menu', 'terms', 'wardens', 'residents']) {
    await audit(page, `editor-${step}`, MAP);
    if (step === 'rooms') await auditSheet(/^Room 201/, 'room');
    if (step === 'wardens') await auditSheet(/^Suresh Patil/, 'warden');
    await press(page, 'Next');
  }
  await see(page, 'Hide from seekers');
  await audit(page, 'editor-preview', MAP);
});

test('verification and the mark fit a small phone and large text', async () => {
  const owner = await world.givenOwner({ verified: false });
  const { pg } = await world.givenLivePg({ owner, name: LONG_NAME });
  const page = await open('/owner/verification', { as: owner, width: 360 });
  await see(page, 'Never Aadhaar');
  await audit(page, 'verification-needs');
  await press(page, 'Next');
  await fill(page, 'Legal name', LONG_NAME);
  await press(page, 'Next');
  for (const label of ['Photo ID', 'Address proof']) {
    await chooseFiles(page, `${label} from gallery`, [await photo()]);
    await page.getByRole('img', { name: label }).first().waitFor();
  }
  await audit(page, 'verification-documents');
  await press(page, 'Next');
  await press(page, /charge no brokerage/, 'checkbox');
  await audit(page, 'verification-summary');
  await press(page, 'Send documents');
  await see(page, 'Address checks');
  await audit(page, 'verification-waiting');

  await (await world.givenOperator()).must.post(`/admin/owners/${owner.id}/verify`);
  const seeker = await open(`/pgs/${pg.id}`, { as: await world.givenSeeker(), width: 360 });
  await press(seeker, 'Verified. See what was checked');
  await see(seeker, 'Address proof not checked yet');
  await audit(seeker, 'verified-mark');
  await press(seeker, 'Close');
  await press(seeker, 'Report this PG');
  await audit(seeker, 'report-pg');
});

async function openEditorFromHome() {
  const { owner, pg } = await world.givenLivePg();
  const page = await open('/owner', { as: owner });
  await press(page, `Edit ${pg.name}`);
  await page.waitForURL('**/pg-editor/*');
  return page;
}

test('the browser’s Back asks before dropping what was typed in a sheet', async () => {
  const page = await openEditorFromHome();
  await jumpTo(page, 'Wardens');
  await press(page, 'Add a warden');
  await fill(page, 'Warden’s name', 'Lata');

  await page.goBack();
  await shot(page, 'editor-sheet-back');
  await press(page, 'Keep editing');
  expect(await page.getByLabel('Warden’s name').inputValue()).toBe('Lata');

  await page.waitForURL('**/pg-editor/*');
  await page.goBack();
  await press(page, 'Discard');
  await see(page, 'Your PGs');
  await page.getByRole('dialog').waitFor({ state: 'detached' });
});

test('a reload warns of unsaved input only, and the browser’s Back still asks after one', async () => {
  const page = await openEditorFromHome();
  const dialogs: string[] = [];
  page.on('dialog', (dialog) => {
    dialogs.push(dialog.type());
    void dialog.accept();
  });
  await page.reload();
  expect(dialogs).toEqual([]);

  await page.getByLabel('PG name').click();
  await fill(page, 'PG name', 'Hillview PG');
  await see(page, 'Save and next');
  await page.reload();
  expect.soft(dialogs).toEqual(['beforeunload']);

  await fill(page, 'PG name', 'Hillview PG');
  await see(page, 'Save and next');
  await page.goBack();
  await press(page, 'Keep editing');
  expect(await page.getByLabel('PG name').inputValue()).toBe('Hillview PG');
  await press(page, 'Back');
  await press(page, 'Discard');
  await see(page, 'Your PGs');
});
