import { screen } from '@testing-library/react-native';
import { press, renderApp, type, world } from './support';

async function chooseNights(checkIn: number, checkOut: number) {
  await press(new RegExp(`^${checkIn} March 2027`));
  await press(new RegExp(`^${checkOut} March 2027`));
}

test('acceptance check 2: 3 nights and 2 beds at ₹600 show ₹3,600', async () => {
  const { pg } = await world.givenLivePg();
  await renderApp({ path: `/pgs/${pg.id}/day` });

  await press('More beds');
  await chooseNights(10, 11);
  expect(screen.getAllByText('₹1,200')).not.toHaveLength(0);
  await chooseNights(10, 13);

  expect(screen.getAllByText('₹3,600')).not.toHaveLength(0);
  expect(screen.queryByText('₹1,200')).not.toBeOnTheScreen();
});

test('acceptance check 3: asking for 2 beds when 3 of 4 are taken shows "Only 1 beds left"', async () => {
  const place = await world.givenLivePg({ rooms: [{ sharing: 4 }] });
  await world.givenConfirmedStay(place, { beds: 3, checkIn: '2027-03-10' });
  const seeker = await world.givenSeeker();
  await renderApp({ as: seeker, path: `/pgs/${place.pg.id}/day` });

  await press('More beds');
  await chooseNights(10, 11);
  await press('Submit request');

  expect(await screen.findByText('Only 1 beds left')).toBeTruthy();
  expect(await seeker.must.get('/bookings')).toMatchObject({ items: [] });

  await press('Try 11 Mar – 12 Mar');
  expect(screen.queryByText('Only 1 beds left')).not.toBeOnTheScreen();
  expect(screen.getByText('Fri, 12 Mar')).toBeTruthy();
});

test('a seeker with no name is asked for one at the first booking', async () => {
  const { pg, owner } = await world.givenLivePg();
  await renderApp({ as: await world.givenSeeker({ name: '' }), path: `/pgs/${pg.id}/month` });

  await type(/^Note to the owner/, 'I work nights');
  await press('Submit request');
  await type('Your name', 'Asha Rao');
  await press('Save and send');

  await screen.findAllByText(/Pending approval/i);
  expect(await owner.must.get('/bookings')).toMatchObject({
    items: [{ guestName: 'Asha Rao', type: 'month', rate: 8000 }],
  });
});

test('a full sharing type offers the day on which a bed opens', async () => {
  const place = await world.givenLivePg({ rooms: [{ beds: 1 }] });
  await world.givenConfirmedStay(place, { checkIn: '2027-03-20', checkOut: '2027-03-22' });
  await renderApp({ path: `/pgs/${place.pg.id}/month` });

  await screen.findByText('1 bed from 22 March');
  await press('Move in on 22 March');

  expect(screen.getByText('1 bed free')).toBeTruthy();
});

test('a price that changed is shown, and has to be sent again', async () => {
  const { pg, owner, rooms } = await world.givenLivePg({ rooms: [{}] });
  const seeker = await world.givenSeeker();
  await renderApp({ as: seeker, path: `/pgs/${pg.id}/day` });
  await chooseNights(10, 12);
  await owner.must.patch(`/owner/pgs/${pg.id}/rooms/${rooms[0]?.id}`, { dayRate: 700 });

  await press('Submit request');

  await screen.findByText(/The price is now ₹700/);
  await screen.findAllByText('₹1,400');
  expect(await seeker.must.get('/bookings')).toMatchObject({ items: [] });
});

test('when the reply to a request is lost, Retry opens the one booking that was made', async () => {
  const { pg } = await world.givenLivePg();
  const seeker = await world.givenSeeker();
  await renderApp({ as: seeker, path: `/pgs/${pg.id}/day` });
  await chooseNights(10, 12);

  await world.setNetwork('losing');
  await press('Submit request');
  await screen.findByRole('button', { name: 'Retry' });
  await world.setNetwork('normal');
  await screen.findByRole('button', { name: 'Retry', disabled: false });
  await press('Retry');

  await screen.findByText('Pending Approval');
  expect((await seeker.must.get('/bookings')).items).toHaveLength(1);
});
