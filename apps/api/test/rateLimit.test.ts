import { startFakeApi } from '@pg-booking/fake-api';
import { expect, onTestFinished, test } from 'vitest';
import { readSettings } from '../src/server/settings';
import { postgresUrl, startWorld } from './world';

const world = await startWorld({ ratePerMinute: 3 });

test('an address past its limit is told how long to wait', async () => {
  for (let call = 0; call < 3; call++) await world.visitor.must.get('/health');

  expect(await world.visitor.get('/health')).toMatchObject({
    status: 429,
    body: { code: 'rate_limited', retryAfter: expect.any(Number) },
  });
});

test('the default limit lets 200 residents on one Wi-Fi ask for codes and browse within a minute', async () => {
  const hostel = await startFakeApi({
    postgresUrl,
    ratePerMinute: readSettings({ RATE_LIMIT_PER_MINUTE: '' }).RATE_LIMIT_PER_MINUTE,
  });
  onTestFinished(hostel.close);
  const resident = await hostel.givenSeeker();

  // `must` throws at the first refusal. Each asks for a code, polls every 15 seconds and searches a few times.
  await Promise.all(
    Array.from({ length: 10 }, async () => {
      for (let person = 0; person < 20; person++) {
        await hostel.visitor.must.post('/auth/otp/send', { phone: hostel.newPhone() });
        for (let poll = 0; poll < 4; poll++) {
          await resident.must.get('/notifications');
          await resident.must.get('/pgs');
        }
      }
    }),
  );

  const { headers } = await resident.get('/pgs');
  expect(Number(headers['x-ratelimit-remaining'])).toBeGreaterThan(200 * 40);
});
