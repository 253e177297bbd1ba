import { screen } from '@testing-library/react-native';
import { pickDate, press, renderApp, world } from './support';

test.each([0, 23])('a date picked at hour %i of the phone’s day is sent as that day', async (hour) => {
  const { pg } = await world.givenLivePg();
  const seeker = await world.givenSeeker();
  await renderApp({ as: seeker, path: `/pgs/${pg.id}/month` });

  await pickDate('Move-in date', new Date(2027, 2, 28, hour, 30));
  await press('Submit request');

  await screen.findByText('Pending Approval');
  expect(await seeker.must.get('/bookings')).toMatchObject({ items: [{ checkIn: '2027-03-28' }] });
});

test('an optional date can be cleared again', async () => {
  const { owner, pg } = await world.givenLivePg();
  await renderApp({ as: owner, path: `/owner/pgs/${pg.id}/rooms` });
  await press(/^Room 201/);
  await press('Block beds for repairs');

  await pickDate('Usable again on (optional)', new Date(2027, 2, 9));
  await press('Clear Usable again on (optional)');
  await press('Block beds');

  await screen.findByText('1 bed blocked since 1 Mar 2027');
});
