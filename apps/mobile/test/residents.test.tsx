import { screen } from '@testing-library/react-native';
import { pickDate, press, quitApp, renderApp, type, world } from './support';

const see = (text: string | RegExp) => screen.findAllByText(text);

test('Add resident says which rent is charged first', async () => {
  const { owner, pg } = await world.givenLivePg();
  await renderApp({ as: owner, path: `/owner/pgs/${pg.id}/add-resident` });

  await press(/^Room 201/, 'radio');
  await see('First rent: ₹8,000, due today.');
  await pickDate('Move-in date', new Date(2027, 1, 28, 12));
  await see('First rent: ₹8,000, due 28 Mar 2027. No rent before that is charged.');
  await pickDate('Count rent from', new Date(2027, 1, 28, 12));
  await type('Monthly rent', '7500');
  await see('First rent: ₹7,500, due 28 Feb 2027.');
  await type('Name', 'Ravi Kumar');
  await press('Save resident');

  await see(/Ravi Kumar is in/);
  expect((await owner.must.get('/bookings')).items).toMatchObject([{ outstanding: 7500 }]);
});

test('a short notice is flagged, and the resident can agree to the later end that the owner sets', async () => {
  const place = await world.givenLivePg({ noticeDays: 30 });
  const { seeker, booking } = await world.givenConfirmedStay(place, { type: 'month' });
  const path = `/bookings/${booking.id}`;
  await seeker.must.post(`${path}/notice`, { leavingOn: '2027-03-10' });
  await place.owner.must.post(`${path}/complete`, { endOn: '2027-03-31' });

  await renderApp({ as: place.owner, path: `/owner${path}` });
  await see(/That is 21 days short of the 30-day notice period/);
  await see('Leaving on 31 Mar 2027');
  await quitApp();

  await renderApp({ as: seeker, path });
  await see(/The owner has set a later end, 31 Mar 2027/);
  expect(screen.queryByText(/Waiting for the owner/)).not.toBeOnTheScreen();
  await press('Agree to 31 Mar');
  await see('Leaving date agreed');
  expect(await seeker.must.get(path)).toMatchObject({ leavingOn: null, checkOut: '2027-03-31' });
});
