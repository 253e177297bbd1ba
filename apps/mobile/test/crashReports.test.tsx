import { PASSWORD } from '@pg-booking/fake-api/world';
import type * as Sentry from '@sentry/react-native';
import { render, screen, waitFor } from '@testing-library/react-native';
import { Text } from 'react-native';
import { CrashBoundary } from '@/components/common/CrashBoundary';
import { startCrashReports } from '@/services/crashReports';
import { scrubEvent } from '@/services/crashReports/scrub';
import { http } from '@/services/http';
import { tokens } from '@/services/tokens';
import { press, renderApp, type, world } from './support';

const mockSent: unknown[] = [];

// The real SDK, with its last step to the network replaced.
jest.mock('@sentry/react-native', () => {
  const sdk = jest.requireActual<typeof Sentry>('@sentry/react-native');
  const transport = () => ({
    send: async (envelope: unknown) => (mockSent.push(envelope), {}),
    flush: async () => true,
  });
  return { ...sdk, init: (options: object) => sdk.init({ ...options, enableNative: false, transport }) };
});

const sentText = () => JSON.stringify(mockSent);

beforeAll(() => startCrashReports('https://key@sentry.invalid/1'));

test('what Sentry gets from a sign-up, a search and a failed booking holds nothing private', async () => {
  const place = await world.givenLivePg();
  await renderApp({ path: '/sign-in' });
  await type('Phone number', '9876543210');
  await press('Send code');
  await screen.findByText('Enter your code');
  const code = String(await world.codeFor('+919876543210'));
  await type('6-digit code', code);
  await press('Continue');
  await type('Password', PASSWORD);
  await press('Agree and create account');
  await waitFor(() => expect(tokens.get()).not.toBeNull());
  const { id } = await http.send<{ id: string }>({ url: '/me' });

  await Promise.allSettled([
    http.send({ url: '/pgs', params: { q: 'a', lat: 12.9716, lng: 77.5946 } }),
    http.send({
      method: 'POST',
      url: '/bookings',
      data: await world.stayAt(place, { checkIn: '2027-01-01' }),
    }),
    http.send({ method: 'POST', url: `/bookings/${place.pg.id}/cancel`, data: {} }),
  ]);

  for (const report of [
    'POST /auth/otp/verify failed with 422',
    'GET /pgs failed with 422',
    'POST /bookings failed with 422',
    'POST /bookings/:id/cancel failed with 404',
    `"user":{"id":"${id}"}`,
  ])
    await waitFor(() => expect(sentText()).toContain(report));
  for (const secret of ['9876543210', PASSWORD, '12.9716', '77.5946', ...Object.values(tokens.get() ?? {})])
    expect(sentText()).not.toContain(secret);
  // Six digits can turn up inside an id or a time by chance.
  expect(sentText()).not.toMatch(new RegExp(`(?<![\\w.])${code}\\b`));
});

test('an event loses requests, breadcrumbs, numbers, tokens and positions', () => {
  const sent = scrubEvent({
    type: undefined,
    user: { id: 'user-1', ip_address: '203.0.113.7' },
    request: { url: '/pgs?lat=12.9716', headers: { authorization: 'Bearer eyJabc.def' } },
    breadcrumbs: [{ message: 'tel:+919876543210' }],
    extra: { password: PASSWORD },
    exception: {
      values: [{ type: 'Error', value: 'No tel:+91 98765 43210 at 12.9716 for /pgs?q=home with eyJabc.def' }],
    },
  });

  expect(JSON.parse(JSON.stringify(sent))).toEqual({
    user: { id: 'user-1' },
    exception: {
      values: [{ type: 'Error', value: 'No tel:[removed] at [removed] for /pgs with [removed]' }],
    },
  });
});

test('a screen that crashes is reported and offers a way back', async () => {
  jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
  let isBroken = true;
  function Page() {
    if (isBroken) throw new Error('Broken page');
    return <Text>Working page</Text>;
  }
  render(
    <CrashBoundary>
      <Page />
    </CrashBoundary>,
  );
  await waitFor(() => expect(sentText()).toContain('Broken page'));

  isBroken = false;
  await press('Back to the start');

  await screen.findByText('Working page');
});
