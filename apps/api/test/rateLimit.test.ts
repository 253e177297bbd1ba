import { expect, test } from 'vitest';
import { startWorld } from './world';

const world = await startWorld({ ratePerMinute: 3 });

test('an address past its limit is told how long to wait', async () => {
  for (let call = 0; call < 3; call++) await world.visitor.must.get('/health');

  expect(await world.visitor.get('/health')).toMatchObject({
    status: 429,
    body: { code: 'rate_limited', retryAfter: expect.any(Number) },
  });
});
