import { PASSWORD } from '@pg-booking/fake-api/world';
import { describe, expect, test } from 'vitest';
import { startWorld } from './world';

const world = await startWorld();
const { visitor } = world;

test('a profile takes a name, settings and the user’s own photo, and nothing else', async () => {
  const [seeker, other] = [await world.givenSeeker(), await world.givenSeeker()];
  const { url: photoUrl } = await seeker.must.upload('/uploads', await world.newPhoto());
  const changes = { name: 'Asha R', photoUrl, mutedKinds: ['rentDue'] };

  expect(await other.patch('/me', { photoUrl })).toMatchObject({ status: 422 });
  expect(await seeker.must.patch('/me', { ...changes, role: 'admin' })).toMatchObject({
    ...changes,
    role: 'seeker',
  });
  expect(await seeker.must.patch('/me', {})).not.toHaveProperty('passwordHash');
});

test('changing the password needs the current one, and signs other devices out', async () => {
  const seeker = await world.givenSeeker();
  const otherDevice = await seeker.signIn();
  const change = (currentPassword: string) =>
    seeker.put('/me/password', { currentPassword, password: 'New@12345' });

  expect(await change('Wrong@123')).toMatchObject({ status: 422 });
  expect(await change(PASSWORD)).toMatchObject({ status: 200 });

  expect(await seeker.get('/me')).toMatchObject({ status: 200 });
  expect(await visitor.post('/auth/refresh', otherDevice)).toMatchObject({ status: 401 });
});

test('the legal page gives the operator’s contact', async () => {
  const page = await (await fetch(`${world.url}/legal`)).text();
  expect(page).toMatch(/Privacy notice.*Terms of use.*Deleting your account.*help@example.com/s);
});

describe('deleting an account', () => {
  const withPassword = { password: PASSWORD };

  test('is refused with a wrong password or during a confirmed stay, and then changes nothing', async () => {
    const place = await world.givenLivePg();
    const { seeker } = await world.givenConfirmedStay(place);
    const waiting = await world.givenRequest(place);

    expect(await waiting.seeker.delete('/me', { password: 'Wrong@123' })).toMatchObject({ status: 422 });
    expect(await seeker.delete('/me', withPassword)).toMatchObject({ status: 409 });
    expect(await place.owner.delete('/me', withPassword)).toMatchObject({ status: 409 });

    expect(await waiting.seeker.must.get(`/bookings/${waiting.booking.id}`)).toMatchObject({
      status: 'PendingApproval',
    });
  });

  test('hides an owner’s PGs and closes their requests', async () => {
    const place = await world.givenLivePg();
    const { seeker, booking } = await world.givenRequest(place);

    await place.owner.must.delete('/me', withPassword);

    expect(await place.owner.get('/me')).toMatchObject({ status: 401 });
    expect(await visitor.get(`/pgs/${place.pg.id}`)).toMatchObject({ status: 404 });
    expect(await seeker.must.get(`/bookings/${booking.id}`)).toMatchObject({ status: 'Rejected' });
  });

  test('leaves the owner a debtor’s name until they settle, and a new sign-up nothing', async () => {
    const place = await world.givenLivePg();
    const { seeker, booking } = await world.givenConfirmedStay(place);
    const ownersView = () => place.owner.must.get(`/bookings/${booking.id}`);
    await world.setDay('2027-03-03');
    await world.runJobs();

    await seeker.must.delete('/me', withPassword);
    expect(await ownersView()).toMatchObject({
      guestName: 'Asha Rao',
      guestPhone: seeker.phone,
      outstanding: 600,
    });

    await place.owner.must.post(`/bookings/${booking.id}/payments`, {
      amount: 600,
      paidOn: '2027-03-03',
      method: 'cash',
      period: '2027-03',
    });
    await world.runJobs();
    expect(await ownersView()).toMatchObject({ guestName: 'Former resident', guestPhone: null });

    const newcomer = await world.givenSeeker({ phone: seeker.phone });
    expect((await newcomer.must.get('/bookings')).items).toEqual([]);
  });
});
