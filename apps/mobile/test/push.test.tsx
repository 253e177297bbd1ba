import { screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { AppState } from 'react-native';
import { press, renderApp, world } from './support';

const shownAlerts = () =>
  jest
    .mocked(Notifications.scheduleNotificationAsync)
    .mock.calls.map(([{ content }]) => content)
    .filter(({ data }) => data?.id);

const reopenApp = () =>
  jest
    .mocked(AppState.addEventListener)
    .mock.calls.forEach(([event, hear]) => event === 'change' && hear('active'));

beforeEach(() => void jest.clearAllMocks());

async function givenWaitingRequest() {
  const place = await world.givenLivePg({ rooms: [{ number: '204' }] });
  const { seeker, booking } = await world.givenRequest(place);
  const approve = () =>
    place.owner.must.post(`/bookings/${booking.id}/approve`, { roomId: place.rooms[0]?.id });
  return { seeker, booking, approve };
}

test('acceptance check 6: approval arrives as a push, and the open booking shows the room and warden', async () => {
  const { seeker, booking, approve } = await givenWaitingRequest();
  await renderApp({ as: seeker, path: `/bookings/${booking.id}` });
  await screen.findAllByText(/Pending/);

  await approve();
  reopenApp();

  await screen.findAllByText('Confirmed');
  await screen.findAllByText(/204/);
  await screen.findAllByText(/Suresh Patil/);
  await waitFor(() => expect(shownAlerts()).toMatchObject([{ data: { bookingId: booking.id } }]));

  screen.unmount();
  await renderApp({ as: seeker, path: '/profile' });
  await screen.findAllByRole('button', { name: 'Notifications, 1 unread' });
  expect(shownAlerts()).toHaveLength(1);
});

test('a muted kind raises no alert, but is listed and opens its booking', async () => {
  const { seeker, approve } = await givenWaitingRequest();
  await renderApp({ as: seeker, path: '/profile' });
  await press('Notification settings');
  await press('Booking updates', 'switch');
  await waitFor(async () =>
    expect(await seeker.must.get('/me')).toMatchObject({ mutedKinds: ['statusChange'] }),
  );
  await press('Back');

  await approve();
  reopenApp();
  await press('Notifications, 1 unread');
  await press(/^Unread: /);

  await screen.findAllByText(/Suresh Patil/);
  expect(shownAlerts()).toEqual([]);
});
