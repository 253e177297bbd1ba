import type { Actor } from '@pg-booking/fake-api/actor';
import type { OwnerFile } from '@pg-booking/shared/schemas/admin';
import type { Verification } from '@pg-booking/shared/schemas/verification';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { startWorld } from './world';

const world = await startWorld();
const operator = await world.givenOperator();

const standingOf = async (owner: Actor) => (await owner.get('/owner/verification')).body as Verification;
const markOf = (pgId: string) => world.visitor.must.get(`/pgs/${pgId}/owner`);
const upload = async (actor: Actor, query = '?private=true') =>
  (await actor.must.upload(`/uploads${query}`, await world.newPhoto())).url as string;
const decide = (owner: Actor, move: string, body = {}) =>
  operator.post(`/admin/owners/${owner.id}/${move}`, body);
const read = (actor: Actor, url?: string | null) => actor.get(String(url).replace(/^\/api/, ''));

async function idsIn(path: string, query = {}) {
  const ids: string[] = [];
  let cursor: string | undefined;
  do {
    const page = await operator.must.get(path, { ...query, limit: 2, cursor });
    ids.push(...(page.items as { id: string }[]).map(({ id }) => id));
    cursor = (page.nextCursor as string | null) ?? undefined;
  } while (cursor);
  return ids;
}

describe('verification', () => {
  test('a PG goes live only once its owner has fixed their documents and been verified', async () => {
    const owner = await world.givenOwner({ verified: false });
    const { pg } = await world.givenLivePg({ owner });
    expect((await standingOf(owner)).status).toBe('notSent');
    expect((await decide(owner, 'verify')).status).toBe(409);

    await world.sendDocuments(owner);
    await decide(owner, 'reject', { reason: 'The ID is blurred.' });
    expect(await standingOf(owner)).toMatchObject({ status: 'changesNeeded', reason: 'The ID is blurred.' });
    expect((await world.visitor.get(`/pgs/${pg.id}/owner`)).status).toBe(404);

    await world.sendDocuments(owner, 'Meera A. Kulkarni');
    expect((await standingOf(owner)).documents).toHaveLength(2);
    await decide(owner, 'verify');
    await decide(owner, 'verify');

    expect(await markOf(pg.id)).toMatchObject({
      name: 'Meera A. Kulkarni',
      verifiedAt: '2027-03-01T04:30:00.000Z',
      addressCheckedAt: null,
      record: null,
    });
    expect((await operator.must.get('/admin/decisions', { ownerId: owner.id })).items).toMatchObject([
      { action: 'verifyOwner', operatorPhone: operator.phone },
      { action: 'askOwnerForChanges', reason: 'The ID is blurred.' },
    ]);
    expect((await owner.must.get('/notifications')).items).toHaveLength(2);
  });

  test('takes only the owner’s own private pictures, both kinds and the undertaking', async () => {
    const owner = await world.givenOwner({ verified: false });
    const id = { kind: 'id', url: await upload(owner) };
    const proof = (url: string) => [id, { kind: 'address', url }];
    for (const fault of [
      { documents: [id] },
      { documents: proof(await upload(owner, '')) },
      { documents: proof(await upload(await world.givenSeeker())) },
      { noBrokerage: false },
      { legalName: ' ' },
    ]) {
      const body = { legalName: 'Meera', noBrokerage: true, documents: proof(id.url), ...fault };
      expect((await owner.post('/owner/verification', body)).status).toBe(422);
    }
    expect((await standingOf(owner)).status).toBe('notSent');
  });

  test('does not verify documents sent after the operator looked', async () => {
    const owner = await world.givenOwner({ verified: false });
    const { sentAt } = await world.sendDocuments(owner);
    await world.advance({ minutes: 1 });
    await world.sendDocuments(owner, 'Somebody Else');
    expect((await decide(owner, 'verify', { sentAt })).status).toBe(409);
  });

  test('an operator erases an Aadhaar card at once, and cannot verify until another ID comes', async () => {
    const owner = await world.givenOwner({ verified: false });
    const [id, proof] = ((await world.sendDocuments(owner)) as unknown as Verification).documents;
    const erasure = { documentId: id?.id, reason: 'It was an Aadhaar card.' };
    expect((await decide(await world.givenOwner(), 'erase-document', erasure)).status).toBe(404);

    await decide(owner, 'erase-document', erasure);
    await decide(owner, 'erase-document', erasure);

    expect((await read(operator, id?.url)).status).toBe(404);
    expect((await standingOf(owner)).documents).toMatchObject([{ url: null }, { url: proof?.url }]);
    expect((await owner.must.get('/notifications')).items).toMatchObject([
      { text: expect.stringContaining('Aadhaar') },
    ]);
    expect((await decide(owner, 'verify')).status).toBe(409);
    await world.sendDocuments(owner);
    expect((await decide(owner, 'verify')).status).toBe(200);
  });

  test('suspension closes requests and hides the PG, while a resident keeps their stay and ledger', async () => {
    const place = await world.givenLivePg();
    const resident = await world.givenConfirmedStay(place, { type: 'month' });
    const waiting = await world.givenRequest(place);

    await decide(place.owner, 'suspend', { reason: 'Took brokerage.' });

    expect((await world.visitor.get(`/pgs/${place.pg.id}`)).status).toBe(404);
    expect(await waiting.seeker.must.get(`/bookings/${waiting.booking.id}`)).toMatchObject({
      status: 'Rejected',
      rejectReason: 'listing unavailable',
    });
    await place.owner.must.post(`/bookings/${resident.booking.id}/payments`, {
      amount: 8000,
      paidOn: '2027-03-01',
      method: 'upi',
      period: '2027-03',
    });
    expect(await resident.seeker.must.get(`/bookings/${resident.booking.id}`)).toMatchObject({
      status: 'Confirmed',
      payments: [{ amount: 8000 }],
    });
    expect((await resident.seeker.must.get(`/pgs/${place.pg.id}/owner`)).verifiedAt).toBeNull();
    await expect(world.sendDocuments(place.owner)).rejects.toThrow('409');

    await decide(place.owner, 'reinstate');
    expect((await world.visitor.get(`/pgs/${place.pg.id}`)).status).toBe(200);
  });

  test('erases documents 90 days after the decision, but not one that was sent again', async () => {
    const owner = await world.givenOwner({ verified: false });
    const [kept, replaced] = ((await world.sendDocuments(owner)) as unknown as Verification).documents;
    await decide(owner, 'reject', { reason: 'The bill is too old.' });
    await owner.must.post('/owner/verification', {
      legalName: 'Meera',
      noBrokerage: true,
      documents: [kept, { kind: 'address', url: await upload(owner) }],
    });

    await world.advance({ days: 89 });
    await world.runJobs();
    expect((await read(operator, replaced?.url)).status).toBe(200);

    await world.advance({ days: 1 });
    await world.runJobs();
    expect((await read(operator, replaced?.url)).status).toBe(404);
    expect((await read(operator, kept?.url)).status).toBe(200);

    await decide(owner, 'verify');
    await world.advance({ days: 90 });
    await world.runJobs();
    expect((await read(owner, kept?.url)).status).toBe(404);
    expect(await standingOf(owner)).toMatchObject({
      status: 'verified',
      documents: [{ url: null }, { url: null }],
    });
  });
});

describe('the operator’s work', () => {
  test('the queue runs oldest first across pages', async () => {
    const ids: string[] = [];
    for (const hour of [12, 8, 10]) {
      await world.setDay('2027-03-01', hour);
      const owner = await world.givenOwner({ verified: false });
      await world.sendDocuments(owner);
      ids.push(owner.id);
    }
    expect((await idsIn('/admin/queue')).filter((id) => ids.includes(id))).toEqual([ids[1], ids[2], ids[0]]);
  });

  test('an owner’s addresses are one entry, which follows their standing and leaves with the PGs', async () => {
    const owner = await world.givenOwner();
    const places = [await world.givenLivePg({ owner }), await world.givenLivePg({ owner })];
    const entries = async () => (await idsIn('/admin/queue')).filter((id) => id === owner.id).length;
    expect(await entries()).toBe(1);

    await decide(owner, 'suspend', { reason: 'Forged lease.' });
    expect(await entries()).toBe(0);
    await decide(owner, 'reinstate');
    expect(await entries()).toBe(1);

    for (const { pg } of places) await owner.must.delete(`/owner/pgs/${pg.id}`);
    expect(await entries()).toBe(0);
  });

  test('a deleted owner leaves the queue and search at once, and no name or document is kept', async () => {
    const owner = await world.givenOwner({ verified: false });
    const [document] = ((await world.sendDocuments(owner, 'Farida Contractor')) as unknown as Verification)
      .documents;

    await owner.must.delete('/me', { password: owner.password });
    expect(await idsIn('/admin/queue')).not.toContain(owner.id);
    expect(await idsIn('/admin/owners', { q: 'farida' })).toEqual([]);

    await world.runJobs();
    expect((await read(operator, document?.url)).status).toBe(404);
    expect((await operator.must.get(`/admin/owners/${owner.id}`)).verification).toMatchObject({
      legalName: '',
    });
  });

  test('a moved pin loses the address mark and joins the queue until it is checked again', async () => {
    const { pg, owner } = await world.givenLivePg();
    expect(await idsIn('/admin/queue')).toContain(owner.id);
    await operator.must.post(`/admin/pgs/${pg.id}/check-address`);
    await owner.must.patch(`/owner/pgs/${pg.id}`, { name: 'Lakeview Residency' });
    expect((await markOf(pg.id)).addressCheckedAt).not.toBeNull();
    expect(await idsIn('/admin/queue')).not.toContain(owner.id);

    await owner.must.patch(`/owner/pgs/${pg.id}`, { lat: 18.52, lng: 73.8 });
    expect((await markOf(pg.id)).addressCheckedAt).toBeNull();
    await operator.must.post(`/admin/pgs/${pg.id}/refuse-address`, { reason: 'Another street.' });
    expect(await idsIn('/admin/queue')).not.toContain(owner.id);

    await owner.must.post(`/owner/pgs/${pg.id}/address-proof`, { url: await upload(owner) });
    expect(await idsIn('/admin/queue')).toContain(owner.id);
  });

  test.each([{ locality: 'Koregaon Park' }, { address: '9 Another Street' }])(
    'a change of %o loses the address mark, which saving the same place keeps',
    async (change) => {
      const { pg, owner } = await world.givenLivePg({ locality: 'Baner' });
      await operator.must.post(`/admin/pgs/${pg.id}/check-address`);
      await owner.must.patch(`/owner/pgs/${pg.id}`, { locality: 'Baner' });
      await owner.must.post(`/owner/pgs/${pg.id}/hide`);
      await owner.must.post(`/owner/pgs/${pg.id}/publish`);
      expect((await markOf(pg.id)).addressCheckedAt).toBe('2027-03-01T04:30:00.000Z');

      await owner.must.patch(`/owner/pgs/${pg.id}`, change);

      expect((await markOf(pg.id)).addressCheckedAt).toBeNull();
      expect(await idsIn('/admin/queue')).toContain(owner.id);
    },
  );

  test('warns of a phone, address, pin or photo under another owner', async () => {
    const photo = await world.newPhoto();
    const listed = { phone: world.newPhone(), address: '7, Hill Road', lat: 18.6, lng: 73.9 };
    const smaller = await sharp(Buffer.from(photo.base64, 'base64'))
      .resize(200)
      .jpeg({ quality: 30 })
      .toBuffer();
    async function givenListing(fields: object, base64 = photo.base64) {
      const owner = await world.givenOwner();
      const { url } = await owner.must.upload('/uploads', { ...photo, base64 });
      return world.givenLivePg({ owner, photoUrls: [url], ...fields });
    }
    const warningsOf = async ({ id }: Actor) =>
      ((await operator.get(`/admin/owners/${id}`)).body as OwnerFile).warnings;

    const first = await givenListing(listed);
    await world.givenLivePg({ owner: first.owner, ...listed, name: 'Annexe' });
    expect(await warningsOf(first.owner)).toEqual([]);

    const copy = await givenListing(
      { ...listed, address: '7 hill road', lat: 18.6001 },
      smaller.toString('base64'),
    );
    const warnings = await warningsOf(copy.owner);
    expect([...new Set(warnings.map(({ kind }) => kind))]).toEqual(['address', 'phone', 'photo', 'pin']);
    expect(warnings[0]?.otherOwnerId).toBe(first.owner.id);
  });

  test('warns both owners when one lists the other’s sign-in number', async () => {
    const first = await world.givenLivePg({ address: '1 Lane', lat: 18.41 });
    const second = await world.givenLivePg({ address: '2 Lane', lat: 18.42, phone: first.owner.phone });

    for (const { owner } of [first, second])
      expect((await operator.must.get(`/admin/owners/${owner.id}`)).warnings).toMatchObject([
        { kind: 'phone' },
      ]);
  });

  test('a warning says whether the other owner is suspended, and remembers it once they have left', async () => {
    const first = await world.givenLivePg({ address: '3 Lane', lat: 18.43, phone: world.newPhone() });
    const second = await world.givenLivePg({ address: '3 Lane', lat: 18.44, phone: world.newPhone() });
    const expectOther = async (isOtherSuspended: boolean, isOtherDeleted: boolean) =>
      expect((await operator.must.get(`/admin/owners/${second.owner.id}`)).warnings).toMatchObject([
        { kind: 'address', isOtherSuspended, isOtherDeleted },
      ]);

    await expectOther(false, false);
    await decide(first.owner, 'suspend', { reason: 'Took brokerage.' });
    await expectOther(true, false);
    await decide(first.owner, 'reinstate');
    await expectOther(false, false);

    await decide(first.owner, 'suspend', { reason: 'Took brokerage again.' });
    await first.owner.must.delete('/me', { password: first.owner.password });
    await world.runJobs();
    await expectOther(true, true);
  });

  test('finds an owner by name, PG or phone, taking the text literally', async () => {
    const owner = await world.givenOwner({ name: 'Zubin Wadia', phone: '+919812345678' });
    await world.givenLivePg({ owner, name: 'Banyan House' });
    for (const q of ['zubin', 'banyan', '098123-45678', '23 45678'])
      expect(await idsIn('/admin/owners', { q })).toEqual([owner.id]);
    expect(await idsIn('/admin/owners', { q: '%' })).toEqual([]);
  });

  test('a search lists each owner once across pages, however many of their PGs match', async () => {
    const ids = [];
    for (const name of ['शांति Rao', 'Kiran Rao', 'Dev Rao']) {
      const owner = await world.givenOwner({ name });
      for (let pgs = 0; pgs < 3; pgs++) await world.givenLivePg({ owner, name: 'शांति निवास' });
      ids.unshift(owner.id);
    }
    expect(await idsIn('/admin/owners', { q: 'शांति' })).toEqual(ids);
  });

  test('a report reaches the operator, whose hold on the PG the owner cannot lift', async () => {
    const { pg, owner } = await world.givenLivePg();
    const seeker = await world.givenSeeker();
    const report = await seeker.must.post(`/pgs/${pg.id}/reports`, {
      kind: 'brokerage',
      text: 'Asked for ₹2,000',
    });
    expect((await seeker.post(`/pgs/${pg.id}/reports`, { kind: 'brokerage' })).status).toBe(409);
    expect(await idsIn('/admin/reports')).toEqual([report.id]);

    await operator.must.post(`/admin/pgs/${pg.id}/hide`, { reason: 'Brokerage reported.' });
    await operator.must.post(`/admin/reports/${report.id}/close`, { reason: 'PG hidden.' });
    expect(await idsIn('/admin/reports', { state: 'closed' })).toEqual([report.id]);
    expect((await owner.post(`/owner/pgs/${pg.id}/publish`)).status).toBe(409);

    await operator.must.post(`/admin/pgs/${pg.id}/unhide`);
    expect((await owner.must.post(`/owner/pgs/${pg.id}/publish`)).status).toBe('live');
  });
});

test('the owner’s record counts answered and lapsed requests, not withdrawn ones', async () => {
  const place = await world.givenLivePg();
  const seeker = await world.givenSeeker();
  const ask = async () => (await world.givenRequest(place, { seeker })).booking.id;
  await seeker.must.post(`/bookings/${await ask()}/cancel`);
  for (let answered = 0; answered < 4; answered++) {
    const id = await ask();
    await world.advance({ hours: 3 });
    await place.owner.must.post(`/bookings/${id}/reject`, { reason: 'Full' });
  }
  await ask();
  expect((await markOf(place.pg.id)).record).toBeNull();

  await world.advance({ hours: 48 });
  const record = { answered: 4, asked: 5, usualMinutes: 180 };
  expect((await markOf(place.pg.id)).record).toEqual(record);
  await world.runJobs();
  expect((await markOf(place.pg.id)).record).toEqual(record);
});
