import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { App } from '@/App';
import { press, quitApp, renderApp, type, world } from './support';

const see = (text: string | RegExp) => screen.findAllByText(text);

test('a new seeker’s My PGs is empty, with a way to Explore', async () => {
  await renderApp({ as: await world.givenSeeker(), path: '/my-pgs' });

  await see('No stays yet');
  expect(screen.getByRole('button', { name: 'Explore PGs' })).toBeEnabled();
});

test('a seeker sees a request’s deadline, cancels it, and finds it in History', async () => {
  const { seeker } = await world.givenRequest(await world.givenLivePg(), { checkIn: '2027-03-10' });
  await renderApp({ as: seeker, path: '/my-pgs' });

  await press(/Lakeview PG, Pending Approval/);
  await see('The owner has until 3 Mar, 10:00 am');
  await see(/No bed is held until the owner approves/);
  await press('Cancel request');
  await press('Yes, cancel it');
  await see('Cancelled');
  await press('Back');

  await see('No active day stays');
  await press('History', 'tab');
  await screen.findByRole('button', { name: /Lakeview PG, Cancelled/ });
});

test('acceptance check 6: the owner approves a pending request with room 204', async () => {
  const place = await world.givenLivePg({ rooms: [{ number: '204' }] });
  const { seeker, booking } = await world.givenRequest(place);
  await renderApp({ as: place.owner, path: '/owner' });

  await see('1 request waiting for your answer');
  await press(/Asha Rao, Pending Approval/);
  await press('Approve');
  await press(/Room 204/, 'radio');
  await press('Confirm booking');

  await see('Confirmed');
  expect(await seeker.must.get(`/bookings/${booking.id}`)).toMatchObject({
    status: 'Confirmed',
    rooms: [{ number: '204' }],
    warden: { name: 'Suresh Patil' },
  });
});

test('two rooms tapped faster than the sheet is drawn both take a bed of a split stay', async () => {
  const place = await world.givenLivePg({ rooms: ['204', '205'].map((number) => ({ number, beds: 1 })) });
  const { booking } = await world.givenRequest(place, { beds: 2 });
  await renderApp({ as: place.owner, path: '/owner' });
  await press(/Asha Rao, Pending Approval/);
  await press('Approve');
  const rooms = await screen.findAllByRole('radio', { name: /^Room 20/ });

  act(() => rooms.forEach((room) => fireEvent.press(room)));
  await see(/2 of 2 beds placed/);
  await press('Confirm booking');

  await see('Confirmed');
  expect((await place.owner.must.get(`/bookings/${booking.id}`)).rooms).toHaveLength(2);
});

test('acceptance check 7: after 48 hours the seeker sees Rejected and "no response"', async () => {
  const { seeker, booking } = await world.givenRequest(await world.givenLivePg());
  await world.advance({ hours: 48 });
  await renderApp({ as: seeker, path: `/bookings/${booking.id}` });

  await see('Rejected');
  await see('no response');
  expect(screen.queryByRole('button', { name: 'Cancel request' })).not.toBeOnTheScreen();
});

test('a rejection needs a reason', async () => {
  const place = await world.givenLivePg();
  const { booking } = await world.givenRequest(place);
  await renderApp({ as: place.owner, path: `/owner/bookings/${booking.id}` });

  await press('Reject');
  await press('Reject request');
  await see('A reason is required.');
  await type('Reason', 'Closed for painting');
  await press('Reject request');

  await see('Closed for painting');
  await see('Rejected');
});

test('a confirmed guest withdraws their other request for those dates', async () => {
  const { seeker, booking: other } = await world.givenRequest(
    await world.givenLivePg({ name: 'Hillside PG' }),
  );
  const { booking } = await world.givenConfirmedStay(await world.givenLivePg(), { seeker });
  await renderApp({ as: seeker, path: `/bookings/${booking.id}` });

  await press('Withdraw 1 other request');

  await waitFor(async () =>
    expect(await seeker.must.get(`/bookings/${other.id}`)).toMatchObject({ status: 'Cancelled' }),
  );
});

test('a resident gives notice for the end of the notice period', async () => {
  const { seeker, booking } = await world.givenConfirmedStay(await world.givenLivePg(), { type: 'month' });
  await renderApp({ as: seeker, path: `/bookings/${booking.id}` });

  await press('Give notice');
  await press('Send notice');

  await see('Notice given for 31 Mar 2027');
});

test('closing a monthly stay as a no-show asks before it removes the rent', async () => {
  const place = await world.givenLivePg();
  const { booking } = await world.givenConfirmedStay(place, { type: 'month' });
  await world.advance({ days: 3 });
  await renderApp({ as: place.owner, path: `/owner/bookings/${booking.id}` });

  await press('Complete stay');
  await press('The guest did not stay', 'checkbox');
  await press('Mark as completed');
  await see(/removes ₹8,000 of rent/);
  await press('Remove rent');

  await see('Did not stay');
});

test('after only My PGs was seen, a stay’s address, warden and ledger can be read offline', async () => {
  const place = await world.givenLivePg();
  const { seeker } = await world.givenConfirmedStay(place, { type: 'month' });
  await renderApp({ as: seeker, path: '/my-pgs' });
  await waitFor(async () => {
    const saved = JSON.stringify(await AsyncStorage.multiGet([...(await AsyncStorage.getAllKeys())]));
    expect(saved).toMatch(/Suresh Patil/);
    expect(saved).toMatch(/schedule/);
  });
  await quitApp();
  await world.setNetwork('offline');

  render(<App />);
  await press(/Lakeview PG, Confirmed/);

  await see('12 Paud Road, Kothrud');
  await see(new RegExp(String(place.warden.phone).slice(-5)));
  await see('Rent schedule');
  expect(screen.getByRole('button', { name: 'I have paid' })).toBeDisabled();
});

test('the owner is warned before a cheaper room lowers the price', async () => {
  const place = await world.givenLivePg({ rooms: [{}, { dayRate: 900 }] });
  const { booking } = await world.givenRequest(place, { rate: 900 });
  await renderApp({ as: place.owner, path: `/owner/bookings/${booking.id}` });

  await see('Answer by 1 Mar, 11:59 pm');
  await press('Approve');
  await press(/Room 201/, 'radio');

  await see(/the price drops from ₹900 to ₹600/);
});

test('from a resident’s page the owner adds their number and moves them', async () => {
  const { owner, pg, rooms } = await world.givenLivePg();
  const { id } = await owner.must.post(`/owner/pgs/${pg.id}/residents`, {
    name: 'Ravi',
    roomId: rooms[0]?.id,
    checkIn: '2026-06-05',
  });
  await renderApp({ as: owner, path: `/owner/bookings/${id}` });

  await press('Edit name or number');
  await type('Mobile (optional)', '9876543210');
  await press('Save details');
  await see('+91 98765 43210');
  await press('Move to another room');
  await press(/Room 202/, 'radio');
  await press('Move guest');

  await see('Now in room 202.');
});
