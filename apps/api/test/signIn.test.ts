import { PASSWORD } from '@pg-booking/fake-api/world';
import { TERMS_VERSION } from '@pg-booking/shared/schemas/accounts';
import { describe, expect, test } from 'vitest';
import { startWorld } from './world';

const world = await startWorld();
const { visitor } = world;
const { db } = world.services;

const send = (phone: string) => visitor.post('/auth/otp/send', { phone });
const login = (phone: string, password: string) => visitor.post('/auth/login', { phone, password });
const verify = (phone: string, code: string, fields = {}) =>
  visitor.post('/auth/otp/verify', { phone, code, password: PASSWORD, ...fields });
const otherThan = (code: string) => (code === '000000' ? '000001' : '000000');
const wrongCode = { status: 422, body: { code: 'wrong_code' } };

async function givenCode(phone = world.newPhone()) {
  await world.advance({ seconds: 30 });
  await visitor.must.post('/auth/otp/send', { phone });
  return { phone, code: String(await world.codeFor(phone)) };
}

const userWith = (phone: string) =>
  db.selectFrom('users').selectAll().where('phone', '=', phone).executeTakeFirst();

describe('signing up', () => {
  test('acceptance check 1: a weak password is refused, and the same code then works with a strong one', async () => {
    const { phone, code } = await givenCode();

    expect(await verify(phone, code, { password: undefined })).toMatchObject({
      status: 422,
      body: { code: 'profile_required' },
    });
    for (let tries = 0; tries < 6; tries++) {
      expect(await verify(phone, code, { password: 'abc12345' })).toMatchObject({
        status: 422,
        body: { fields: { password: expect.stringContaining('weak') } },
      });
    }
    expect(await userWith(phone)).toBeUndefined();

    expect(await verify(phone, code, { password: 'Abc@12345' })).toMatchObject({ status: 200 });
    expect(await userWith(phone)).toMatchObject({ role: 'seeker', name: '' });
    expect(await verify(phone, code)).toMatchObject(wrongCode);
  });

  test('stores the accepted terms, and lets nobody make themselves an operator or verified', async () => {
    const { phone, code } = await givenCode();

    expect(await verify(phone, code, { role: 'admin' })).toMatchObject({ status: 422 });
    await verify(phone, code, { role: 'owner', ownerVerified: true, acceptedTerms: TERMS_VERSION });

    expect(await userWith(phone)).toMatchObject({
      role: 'owner',
      ownerVerified: false,
      acceptedTerms: TERMS_VERSION,
    });
  });

  test('for a known phone a code only signs in', async () => {
    const { phone, code } = await givenCode((await world.givenSeeker()).phone);

    expect(await verify(phone, code, { name: 'Other', role: 'owner', password: 'weak' })).toMatchObject({
      status: 200,
    });
    expect(await userWith(phone)).toMatchObject({ name: 'Asha Rao', role: 'seeker' });
    expect(await login(phone.replace('+91', '0'), PASSWORD)).toMatchObject({ status: 200 });
  });
});

describe('codes', () => {
  test('a code expires after five minutes', async () => {
    const { phone, code } = await givenCode();
    await world.advance({ seconds: 299 });
    expect(await verify(phone, code, { password: undefined })).toMatchObject({
      body: { code: 'profile_required' },
    });
    await world.advance({ seconds: 1 });
    expect(await verify(phone, code)).toMatchObject(wrongCode);
  });

  test('of many guesses at once only five are tried, and the code then dies', async () => {
    const { phone, code } = await givenCode();

    const replies = await Promise.all(Array.from({ length: 12 }, () => verify(phone, otherThan(code))));

    expect(replies.filter(({ body }) => JSON.stringify(body).includes('not right'))).toHaveLength(5);
    expect(await verify(phone, code)).toMatchObject(wrongCode);
  });

  test('a resend waits 30 seconds and ends the earlier code', async () => {
    const { phone, code } = await givenCode();
    await world.advance({ seconds: 10 });
    expect(await send(phone)).toMatchObject({ status: 429, body: { retryAfter: 20 } });

    const resent = await givenCode(phone);

    expect(await verify(phone, code === resent.code ? otherThan(code) : code)).toMatchObject(wrongCode);
    expect(await verify(phone, resent.code)).toMatchObject({ status: 200 });
  });

  test('the sixth send in an hour waits for the first to age, however the number is typed', async () => {
    for (const typed of ['98765 43210', '098765-43210', '919876543210', '+91 98765 43210', '9876543210']) {
      expect(await send(typed)).toMatchObject({ status: 200 });
      await world.advance({ minutes: 1 });
    }
    expect(await send('9876543210')).toMatchObject({ status: 429, body: { retryAfter: 3300 } });
    await world.advance({ minutes: 55 });
    expect(await send('9876543210')).toMatchObject({ status: 200 });
  });

  test('no code goes to a sample account’s number', async () => {
    const { id } = await world.givenSeeker();
    const phone = world.newPhone();
    await db.updateTable('users').set({ phone, isSample: true }).where('id', '=', id).execute();

    expect(await send(phone)).toMatchObject({ status: 422 });
    expect(await world.codeFor(phone)).toBeUndefined();
  });
});

describe('passwords', () => {
  test('an unknown phone and a wrong password get the same answer', async () => {
    const wrong = await login((await world.givenSeeker()).phone, `${PASSWORD} `);

    expect(wrong.status).toBe(401);
    expect((await login(world.newPhone(), PASSWORD)).body).toEqual(wrong.body);
  });

  test('ten failures stop password sign-in for 15 minutes, but not sign-in by code', async () => {
    const { phone } = await world.givenSeeker();

    const replies = await Promise.all(Array.from({ length: 12 }, () => login(phone, 'Wrong@123')));

    expect(replies.filter(({ status }) => status === 401)).toHaveLength(10);
    expect(await login(phone, PASSWORD)).toMatchObject({ status: 429, body: { retryAfter: 900 } });
    expect(await verify(phone, (await givenCode(phone)).code)).toMatchObject({ status: 200 });
    await world.advance({ minutes: 15 });
    expect(await login(phone, PASSWORD)).toMatchObject({ status: 200 });
  });

  test('a forgotten password is replaced with a code, which signs other devices out', async () => {
    const seeker = await world.givenSeeker();
    const otherDevice = await seeker.signIn();
    const { phone, code } = await givenCode(seeker.phone);
    const reset = (password: string) => visitor.post('/auth/password/reset', { phone, code, password });

    expect(await reset('abc12345')).toMatchObject({ status: 422 });
    expect(await reset('New@12345')).toMatchObject({ status: 200 });

    expect(await visitor.post('/auth/refresh', otherDevice)).toMatchObject({ status: 401 });
    expect(await login(phone, PASSWORD)).toMatchObject({ status: 401 });
    expect(await login(phone, 'New@12345')).toMatchObject({ status: 200 });
  });
});

describe('operators', () => {
  test('a code neither signs an operator in nor resets their password', async () => {
    const { phone, code } = await givenCode((await world.givenOperator()).phone);

    expect(await verify(phone, code)).toMatchObject({ status: 403 });
    expect(await visitor.post('/auth/password/reset', { phone, code, password: 'New@12345' })).toMatchObject({
      status: 403,
    });
  });

  test('the command creates or resets an operator, and refuses a seeker’s phone or a weak password', async () => {
    const { createOperator } = world.control;
    const phone = world.newPhone();

    await expect(createOperator(phone, 'weak')).rejects.toThrow('too weak');
    await expect(createOperator((await world.givenSeeker()).phone, PASSWORD)).rejects.toThrow('seeker');
    expect(await createOperator(phone, PASSWORD)).toBe('created');
    expect(await createOperator(phone, 'New@12345')).toBe('reset');
    expect(await login(phone, 'New@12345')).toMatchObject({ status: 200 });
  });
});

describe('tokens', () => {
  const me = ({ accessToken }: { accessToken?: unknown }) =>
    visitor.send({ method: 'GET', path: '/me', headers: { authorization: `Bearer ${String(accessToken)}` } });
  const givenTokens = async () => (await world.givenSeeker()).signIn();

  test('an access token lasts 15 minutes and a refresh token 30 days', async () => {
    const first = await givenTokens();
    await world.advance({ minutes: 15 });
    expect(await me(first)).toMatchObject({ status: 401 });

    const second = await visitor.must.post('/auth/refresh', first);
    expect(await me(second)).toMatchObject({ status: 200 });

    await world.advance({ days: 30 });
    expect(await visitor.post('/auth/refresh', second)).toMatchObject({ status: 401 });
  });

  test('a lost refresh reply is harmless, but reuse after the successor signs the device out', async () => {
    const first = await givenTokens();
    await visitor.must.post('/auth/refresh', first);
    const second = await visitor.must.post('/auth/refresh', first);
    const third = await visitor.must.post('/auth/refresh', second);

    expect(await visitor.post('/auth/refresh', first)).toMatchObject({ status: 401 });
    expect(await me(third)).toMatchObject({ status: 401 });
  });

  test('signing out ends that device only', async () => {
    const seeker = await world.givenSeeker();
    const [leaving, staying] = [await seeker.signIn(), await seeker.signIn()];

    await visitor.must.post('/auth/logout', leaving);

    expect(await me(leaving)).toMatchObject({ status: 401 });
    expect(await me(staying)).toMatchObject({ status: 200 });
  });
});
