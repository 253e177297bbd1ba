import { allowCamera, willPick } from './photoRoll';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { press, pressAndroidBack, renderApp, testOnAndroid, type, world } from './support';

test('each step of the wizard says what it lacks, and the documents reach the operator', async () => {
  const owner = await world.givenOwner({ verified: false });
  await renderApp({ as: owner, path: '/owner' });
  await press('Get verified');
  await press('Next');
  await screen.findByText('Your name');
  await press('Next');
  await screen.findByText('Legal name is required.');
  await type('Legal name', 'Meera A. Kulkarni');
  await press('Next');
  await screen.findByText('Your documents');
  await press('Next');
  expect(await screen.findAllByText('Add a photo.')).toHaveLength(2);

  allowCamera(true);
  await willPick('camera', {});
  await press('Photo ID from camera');
  await willPick('gallery', {});
  await press('Address proof from gallery');
  await waitFor(() => expect(screen.getAllByText('Added')).toHaveLength(2));
  await press('Next');
  await press('Send documents');
  await screen.findByText('Agree to charge no brokerage to continue.');
  await press(/charge no brokerage/, 'checkbox');
  await press('Send documents');

  await screen.findByText('What you sent');
  expect(await owner.must.get('/owner/verification')).toMatchObject({
    status: 'waiting',
    legalName: 'Meera A. Kulkarni',
    documents: [{ kind: 'id' }, { kind: 'address' }],
  });
});

test('leaving the wizard asks before dropping a typed name', async () => {
  await renderApp({ as: await world.givenOwner({ verified: false }), path: '/owner/verification' });
  await press('Next');
  await type('Legal name', 'Meera');
  await press('Next');
  await screen.findByText('Your documents');
  fireEvent.press(screen.getByLabelText('Back'));
  await press('Keep editing');
  await press('Back a step');

  expect(await screen.findByDisplayValue('Meera')).toBeTruthy();
});

testOnAndroid('Android’s Back goes back a step, and leaves from the first', async () => {
  await renderApp({ as: await world.givenOwner({ verified: false }), path: '/owner/verification' });
  await press('Next');
  await screen.findByText('Your name');

  pressAndroidBack();
  await screen.findByText('What you need');
  pressAndroidBack();

  expect(await screen.findByRole('button', { name: 'Get verified' })).toBeTruthy();
});

test('a suspended owner is told that the suspension keeps their PG out of search', async () => {
  const { owner, pg } = await world.givenLivePg();
  await (
    await world.givenOperator()
  ).must.post(`/admin/owners/${owner.id}/suspend`, { reason: 'Brokerage.' });
  await renderApp({ as: owner, path: '/owner' });
  await screen.findByText('Out of search while your account is suspended');

  await press(`Edit ${pg.name}`);
  await press('All steps');
  await press(/^Preview/);
  await press('Hide from seekers');
  await screen.findByText('Seekers cannot find it');
  await press(`Edit ${pg.name}`);
  await press('All steps');
  await press(/^Preview/);
  await press('Publish');

  expect(
    await screen.findByText('Your PG stays out of search while your account is suspended.'),
  ).toBeTruthy();
});

test.each([
  { move: 'refuse-address', news: /^Unread: .* needs another address proof/, opens: 'Another proof needed' },
  { move: 'check-address', news: /^Unread: The address of/, opens: 'Address checked' },
  { move: 'hide', news: /^Unread: We have hidden/, opens: 'Edit PG' },
])('the news of $move opens the page with "$opens"', async ({ move, news, opens }) => {
  const { owner, pg } = await world.givenLivePg();
  await (await world.givenOperator()).must.post(`/admin/pgs/${pg.id}/${move}`, { reason: 'Another street.' });
  await renderApp({ as: owner, path: '/notifications' });

  await press(news);

  expect(await screen.findByText(opens)).toBeTruthy();
});
