import { screen } from '@testing-library/react-native';
import { pickDate, press, renderApp, type, world } from './support';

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
