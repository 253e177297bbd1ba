import { PASSWORD } from '@pg-booking/fake-api/world';
import * as Sentry from '@sentry/react-native';
import { render, screen, waitFor } from '@testing-library/react-native';
import { Text } from 'react-native';
import { CrashBoundary } from '@/components/common/CrashBoundary';
import { startCrashReports } from '@/services/crashReports';
import { scrubEvent } from '@/services/crashReports/scrub';
import { http } from '@/services/http';
import { press, renderApp, world } from './support';

beforeAll(() => startCrashReports('https://key@sentry.invalid/1'));

test('a failed call is reported by method, route pattern and status, with the user’s id alone', async () => {
  const { pg } = await world.givenLivePg();
  const seeker = await world.givenSeeker();
  await renderApp({ as: seeker, path: '/about' });
  jest.mocked(Sentry.captureMessage).mockClear();

  for (const call of [
    {
      method: 'POST',
      url: '/auth/otp/verify',
      data: { phone: seeker.phone, code: '135790', password: PASSWORD },
    },
    { url: '/pgs', params: { q: 'a', lat: 12.9716, lng: 77.5946 } },
    { method: 'POST', url: `/bookings/${pg.id}/cancel`, data: {} },
  ]) {
    await expect(http.send(call)).rejects.toBeDefined();
  }

  const reports = jest.mocked(Sentry.captureMessage).mock.calls;
  expect(reports.map(([message]) => message)).toEqual([
    'POST /auth/otp/verify failed with 422',
    'GET /pgs failed with 422',
    'POST /bookings/:id/cancel failed with 404',
  ]);
  expect(JSON.stringify(reports)).not.toMatch(/90000|135790|Abc@|12\.97|77\.59|eyJ/);
  expect(Sentry.setUser).toHaveBeenLastCalledWith({ id: seeker.id });
  expect(Sentry.init).toHaveBeenCalledWith(
    expect.objectContaining({ beforeSend: scrubEvent, maxBreadcrumbs: 0 }),
  );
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
  jest.mocked(console.error).mockImplementationOnce(() => undefined);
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
  await waitFor(() => expect(Sentry.captureException).toHaveBeenCalledWith(new Error('Broken page')));

  isBroken = false;
  await press('Back to the start');

  await screen.findByText('Working page');
});
