// First, so that its stand-ins are in place before the app loads.
import { allowCamera, willPick } from './photoRoll';
import { PASSWORD } from '@pg-booking/fake-api/world';
import { render, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { CallButton } from '@/components/common/CallButton';
import { toast } from '@/components/ui';
import { navigationRef } from '@/navigation/ref';
import { press, renderApp, type, world } from './support';

const expectScreen = (name: string) =>
  waitFor(() => expect(navigationRef.getCurrentRoute()?.name).toBe(name));

async function enterCode(phone: string) {
  await type('Phone number', phone.slice(3));
  await press('Send code');
  await screen.findByLabelText('6-digit code');
  await type('6-digit code', String(await world.codeFor(phone)));
}

test('acceptance check 1: sign-up refuses a weak password, and with a strong one opens Explore', async () => {
  await renderApp({ path: '/sign-in' });
  await enterCode(world.newPhone());
  expect(screen.getByRole('button', { name: /^Resend code in/ })).toBeDisabled();
  await press('Continue');

  await type('Password', 'abc12345');
  await press('Agree and create account');
  await screen.findByText(/too weak/);
  expect(screen.getByLabelText('A symbol: missing')).toBeOnTheScreen();

  await type('Password', 'Abc@12345');
  await press('Agree and create account');
  await expectScreen('Explore');
});

test('a wrong password keeps the form, and a forgotten one is replaced with a code', async () => {
  const { phone } = await world.givenOwner({ verified: false });
  await world.advance({ minutes: 1 });
  await renderApp({ path: '/sign-in' });
  await type('Phone number', phone);
  await press('Use password instead');
  await type('Password', 'Wrong@123');
  await press('Sign in');
  await screen.findByText('That phone number or password is not right.');
  expect(screen.getByLabelText('Phone number')).toHaveDisplayValue(phone);

  await press('Forgot password?');
  await screen.findByText('Forgot your password?');
  await enterCode(phone);
  await type('New password', 'New@12345');
  await press('Save password');

  await expectScreen('OwnerHome');
});

test('Profile changes the password and then deletes the account with it', async () => {
  const seeker = await world.givenSeeker();
  await renderApp({ as: seeker, path: '/profile' });
  await press('Change password');
  await type('Current password', 'Wrong@123');
  await type('New password', 'New@12345');
  await press('Save password');
  await screen.findByText('That is not your current password.');
  await type('Current password', PASSWORD);
  await press('Save password');
  await expectScreen('Profile');

  await press('Delete account');
  await type('Password', 'New@12345');
  await press('Delete my account');

  await expectScreen('Explore');
  expect(
    await world.visitor.post('/auth/login', { phone: seeker.phone, password: 'New@12345' }),
  ).toMatchObject({ status: 401 });
});

test('feedback that lost its reply is kept in the form, and reaches the owner once', async () => {
  const { pg, owner } = await world.givenLivePg();
  await renderApp({ as: await world.givenSeeker(), path: `/feedback?pgId=${pg.id}` });
  await type('Your message', 'The geyser is slow.');
  await world.setNetwork('losing');
  await press('Send');
  await screen.findByText(/cannot reach the server/);
  await world.setNetwork('normal');
  await press('Send');

  await screen.findByText('Sent to the owner');
  expect((await owner.must.get('/owner/feedback')).items).toMatchObject([{ text: 'The geyser is slow.' }]);
});

test('Call owner hands the number to the dialer, or shows it where there is none', async () => {
  const { pg } = await world.givenLivePg({ phone: '98220 12345' });
  const openURL = jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('No dialer'));
  await renderApp({ as: await world.givenSeeker(), path: `/pgs/${pg.id}` });

  await press('Call owner');

  expect(openURL).toHaveBeenCalledWith('tel:+919822012345');
  await screen.findByRole('button', { name: 'Copy' });
});

test('a sample PG’s made-up number is never dialled', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockClear();
  const told = jest.spyOn(toast, 'info');
  render(<CallButton phone="+919822012345" label="Call owner" isSample />);

  await press('Call owner');

  expect(told).toHaveBeenCalledWith('This is a sample PG, so there is nobody to call.');
  expect(openURL).not.toHaveBeenCalled();
});

test('the profile photo comes from the camera once that is allowed', async () => {
  const seeker = await world.givenSeeker();
  await renderApp({ as: seeker, path: '/profile' });
  await press('Change photo');
  allowCamera(false);
  await press('Take a photo');
  await screen.findByText(/Allow the camera/);

  allowCamera(true);
  await willPick('camera', {});
  await press('Take a photo');

  await waitFor(async () => expect((await seeker.must.get('/me')).photoUrl).toMatch(/^\/uploads\//));
});
