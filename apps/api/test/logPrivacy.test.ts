import { PASSWORD } from '@pg-booking/fake-api/world';
import { expect, test } from 'vitest';
import { createLog } from '../src/log';
import { startWorld } from './world';

const lines: Record<string, unknown>[] = [];
const world = await startWorld({
  services: { log: createLog('trace', { write: (line) => void lines.push(JSON.parse(line)) }) },
});

test('the log of a sign-up, a search and a failed booking holds no number, code, token, password or position', async () => {
  const place = await world.givenLivePg();
  const seeker = await world.givenSeeker({ phone: '+919876543210' });
  const { accessToken, refreshToken } = await seeker.signIn();
  await seeker.must.get('/pgs', { q: 'lakeview', lat: 18.5123, lng: 73.8456 });
  expect(await seeker.post('/bookings', await world.stayAt(place, { checkIn: '2027-01-01' }))).toMatchObject({
    status: 422,
  });

  // Six digits can turn up in these by chance.
  const log = JSON.stringify(lines, (key, value) =>
    ['time', 'pid', 'reqId', 'hostname'].includes(key) ? undefined : value,
  );
  expect(log).toContain('/api/bookings');
  const code = await world.codeFor(seeker.phone);
  for (const secret of [
    '9876543210',
    code,
    accessToken,
    refreshToken,
    PASSWORD,
    '18.5123',
    '73.8456',
    'lakeview',
  ]) {
    expect(log).not.toContain(secret);
  }
});
