import { fork, type ChildProcess } from 'node:child_process';
import { readdir, writeFile } from 'node:fs/promises';
import { asCameraSaves, unfitFiles } from '@pg-booking/fake-api/cameraPhoto';
import sharp from 'sharp';
import { describe, expect, test, vi } from 'vitest';
import { encodeImage } from '../src/features/uploads/encode';
import { publicFolder } from '../src/features/uploads/store';
import { startWorld } from './world';

vi.mock('node:child_process', { spy: true });
vi.mock('node:fs/promises', { spy: true });

const world = await startWorld();

const plain = (width: number, height: number) =>
  sharp({ create: { width, height, channels: 3, background: 'teal' } });
const asFile = (bytes: Buffer) => ({ name: 'photo.jpg', base64: bytes.toString('base64') });
const photoBytes = async () => Buffer.from((await world.newPhoto()).base64, 'base64');

describe('a stored picture', () => {
  test('is upright, no larger than needed, and carries no EXIF or GPS', async () => {
    const sideways = await asCameraSaves(plain(1600, 3200));

    const { full, card } = await encodeImage(sideways, false);

    const stored = await sharp(full).metadata();
    expect([stored.width, stored.height, stored.exif]).toEqual([800, 1600, undefined]);
    expect(await sharp(card ?? undefined).metadata()).toMatchObject({
      format: 'webp',
      width: 640,
      height: 427,
    });
  });

  test('has the same fingerprint in another format, and another picture does not', async () => {
    const photo = await photoBytes();
    const { fingerprint } = await encodeImage(photo, false);

    expect((await encodeImage(await sharp(photo).png().toBuffer(), false)).fingerprint).toBe(fingerprint);
    expect((await encodeImage(await photoBytes(), false)).fingerprint).not.toBe(fingerprint);
  });
});

test.each([
  { name: 'a transparent PNG', make: () => plain(20, 20).ensureAlpha(0.5).png().toBuffer() },
  { name: 'a 16-bit grey PNG', make: () => plain(20, 20).toColourspace('grey16').png().toBuffer() },
  { name: 'a CMYK JPEG', make: () => plain(20, 20).toColourspace('cmyk').jpeg().toBuffer() },
  { name: 'a one-pixel WebP', make: () => plain(1, 1).webp().toBuffer() },
])('takes $name', async ({ make }) => {
  const reply = await (await world.givenSeeker()).upload('/uploads', asFile(await make()));

  expect(reply).toMatchObject({ status: 201, body: { url: expect.stringMatching(/^\/uploads\/.+\.jpg$/) } });
});

test.each([...(await unfitFiles()), { name: 'empty.jpg', buffer: Buffer.alloc(0), says: 'not a photo' }])(
  'refuses $name',
  async ({ buffer, says }) => {
    const reply = await (await world.givenSeeker()).upload('/uploads', asFile(buffer));

    expect(reply).toMatchObject({
      status: says === '10 MB' ? 413 : 422,
      body: { message: expect.stringContaining(says) },
    });
  },
);

test('a damaged picture does not hold up those sent with it', async () => {
  const seeker = await world.givenSeeker();
  const photo = await photoBytes();
  const files = [photo, photo.subarray(0, 1500), photo];

  const replies = await Promise.all(files.map((file) => seeker.upload('/uploads', asFile(file))));

  expect(replies.map(({ status }) => status)).toEqual([201, 422, 201]);
});

test('a crash of the encoder fails the picture in hand, and the next one starts another', async () => {
  const photo = await photoBytes();
  await encodeImage(photo, false);
  const encoder = vi.mocked(fork).mock.results.at(-1)?.value as ChildProcess;

  encoder.kill('SIGKILL');
  await expect(encodeImage(photo, false)).rejects.toThrow();
  await expect.poll(() => encoder.connected).toBe(false);

  expect((await encodeImage(photo, false)).full.length).toBeGreaterThan(0);
});

test('a disk that fills between a photo’s two files keeps neither', async () => {
  const seeker = await world.givenSeeker();
  const stored = () => readdir(publicFolder(world.services));
  const before = await stored();
  const actual = await vi.importActual<{ writeFile: typeof writeFile }>('node:fs/promises');
  vi.mocked(writeFile)
    .mockImplementationOnce(actual.writeFile)
    .mockRejectedValueOnce(Object.assign(new Error('No space left'), { code: 'ENOSPC' }));

  expect((await seeker.upload('/uploads', await world.newPhoto())).status).toBeGreaterThanOrEqual(500);
  expect(await stored()).toEqual(before);
});

test('a visitor cannot upload', async () => {
  expect((await world.visitor.upload('/uploads', await world.newPhoto())).status).toBe(401);
});

test('a private picture is for its uploader and operators only', async () => {
  const owner = await world.givenOwner({ verified: false });
  const { url } = await owner.must.upload('/uploads?private=true', await world.newPhoto());
  const readers = [owner, await world.givenOperator(), await world.givenSeeker(), world.visitor];

  const replies = await Promise.all(readers.map((reader) => reader.get(String(url).replace('/api', ''))));

  expect(replies.map(({ status }) => status)).toEqual([200, 200, 404, 401]);
});

test('the 101st upload in a day waits until the first is a day old', async () => {
  const seeker = await world.givenSeeker();
  const file = asFile(await plain(8, 8).jpeg().toBuffer());
  await Promise.all(Array.from({ length: 100 }, () => seeker.must.upload('/uploads', file)));
  await world.advance({ hours: 23 });

  expect(await seeker.upload('/uploads', file)).toMatchObject({ status: 429, body: { retryAfter: 3600 } });
  await world.advance({ hours: 1 });
  expect((await seeker.upload('/uploads', file)).status).toBe(201);
});

test('a picture that nothing uses is erased after a week, and those in use stay', async () => {
  const owner = await world.givenOwner();
  const upload = async () => (await owner.must.upload('/uploads', await world.newPhoto())).url;
  const [listed, portrait, unused] = [await upload(), await upload(), await upload()];
  const { url: document } = await owner.must.upload('/uploads?private=true', await world.newPhoto());
  await world.givenLivePg({ owner, photoUrls: [listed] });
  await owner.must.patch('/me', { photoUrl: portrait });

  await world.advance({ days: 7 });
  await world.runJobs();

  const { documents } = await owner.must.get('/owner/verification');
  const read = async (url: unknown) => (await owner.get(String(url).replace('/api', ''))).status;
  expect(await Promise.all((documents as { url: string }[]).map(({ url }) => read(url)))).toEqual([200, 200]);
  expect(await read(document)).toBe(404);
  const { pg } = await world.givenLivePg({ owner, photoUrls: [listed, portrait] });
  expect((await owner.patch(`/owner/pgs/${pg.id}`, { photoUrls: [unused] })).status).toBe(422);
});
