import { act, screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { AppState, Linking } from 'react-native';
import { press, quitApp, renderApp, world } from './support';

const shownAlerts = () =>
  jest
    .mocked(Notifications.scheduleNotificationAsync)
    .mock.calls.map(([{ content }]) => content)
    .filter(({ title }) => title !== 'Rent reminder');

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

  await quitApp();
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

function tapAlert(content: object | undefined) {
  const [hear] = jest.mocked(Notifications.addNotificationResponseReceivedListener).mock.lastCall ?? [];
  act(() => hear?.({ notification: { request: { content } } } as Notifications.NotificationResponse));
}

test('tapping an alert opens its booking and marks it read', async () => {
  const { seeker, approve } = await givenWaitingRequest();
  await approve();
  await renderApp({ as: seeker, path: '/about' });
  await waitFor(() => expect(shownAlerts()).toHaveLength(1));

  tapAlert(shownAlerts()[0]);

  await screen.findAllByText(/Suresh Patil/);
  await waitFor(async () =>
    expect(await seeker.must.get('/notifications')).toMatchObject({ unreadCount: 0 }),
  );
});

test('what came while the app was closed raises one alert, which opens the list', async () => {
  const place = await world.givenLivePg();
  await world.givenRequest(place);
  await world.givenRequest(place);
  const { unreadCount } = await place.owner.must.get('/notifications');
  await renderApp({ as: place.owner, path: '/about' });
  await waitFor(() => expect(shownAlerts()).toMatchObject([{ body: 'You have new notifications' }]));

  tapAlert(shownAlerts()[0]);

  await screen.findByText(`${unreadCount} unread`);
});

test('rent reminders are scheduled once permission is given, though the due dates came first', async () => {
  await world.setDay('2099-03-10');
  const { seeker } = await world.givenConfirmedStay(await world.givenLivePg(), { type: 'month' });
  const permission = jest.mocked(Notifications.getPermissionsAsync);
  permission.mockResolvedValueOnce({ granted: false } as Notifications.NotificationPermissionsStatus);
  await renderApp({ as: seeker, path: '/about' });
  await waitFor(() => expect(permission).toHaveBeenCalled());

  reopenApp();

  const trigger = expect.objectContaining({ date: new Date('2099-04-07T03:30:00Z') });
  await waitFor(() =>
    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith(
      expect.objectContaining({ trigger }),
    ),
  );
});

test('alerts that the phone blocks lead to its settings', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await renderApp({ as: await world.givenOwner({ verified: false }), path: '/profile' });
  jest
    .mocked(Notifications.getPermissionsAsync)
    .mockResolvedValueOnce({ status: 'denied' } as Notifications.NotificationPermissionsStatus);

  await press('Notification settings');
  await press('Open phone settings');

  expect(openSettings).toHaveBeenCalled();
});
