import { expect, test } from 'vitest';
import { readSettings } from '../src/server/settings';
import { startWorld } from './world';

const { RATE_LIMIT_PER_MINUTE } = readSettings({ RATE_LIMIT_PER_MINUTE: undefined });
const world = await startWorld({ ratePerMinute: RATE_LIMIT_PER_MINUTE });

test('by default, 200 residents behind one address sign up at once and use the app', async () => {
  async function newResident() {
    const seeker = await world.givenSeeker();
    const replies = await Promise.all(
      ['/me', '/pgs', '/bookings', '/notifications'].map((path) => seeker.get(path)),
    );
    return replies.map(({ status }) => status);
  }

  const statuses = await Promise.all(Array.from({ length: 200 }, newResident));

  expect(new Set(statuses.flat())).toEqual(new Set([200]));
});
