import { expect, test } from 'vitest';
import { startWorld } from './world';

const world = await startWorld();
const { visitor } = world;

test('acceptance check 1: a weak password is refused, and the same code then works with a strong one', async () => {
  const phone = world.newPhone();
  await visitor.must.post('/auth/otp/send', { phone });
  const code = await world.codeFor(phone);
  const verify = (password?: string) => visitor.post('/auth/otp/verify', { phone, code, password });

  expect(await verify()).toMatchObject({ status: 422, body: { code: 'profile_required' } });
  for (let tries = 0; tries < 6; tries++) {
    expect(await verify('abc12345')).toMatchObject({
      status: 422,
      body: { fields: { password: expect.stringContaining('weak') } },
    });
  }
  expect(await verify('Abc@12345')).toMatchObject({ status: 200 });
  expect(await verify('Abc@12345')).toMatchObject({ status: 422, body: { code: 'wrong_code' } });
  await (await world.givenOperator()).must.get('/notifications');
  await (await world.givenSeeker()).must.get('/notifications');
});
