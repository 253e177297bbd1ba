import { z } from 'zod';
import { route } from '../contract';
import { CODE_LENGTH } from '../rules/codes';
import { withPlainDigits } from '../rules/digits';
import { passwordProblem } from '../rules/password';
import { emptyObject, mobileField, optionalTextField, textField } from './fields';
import { notificationKind, role } from './kinds';

/** The date of the privacy notice and terms. Change it whenever their wording changes. */
export const TERMS_VERSION = '2027-01-06';

const MAX_NAME = 80;

export const nameField = textField('Name', MAX_NAME);

const codeError = `Enter the ${CODE_LENGTH}-digit code.`;
export const codeField = z
  .string({ error: codeError })
  .trim()
  .overwrite(withPlainDigits)
  .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), codeError);

export const newPasswordField = z.string().superRefine((password, check) => {
  const message = passwordProblem(password);
  if (message) check.addIssue({ code: 'custom', message });
});

const knownPasswordField = z.string().min(1, 'Enter your password.').max(1000);

export const user = z.object({
  id: z.string(),
  phone: z.string(),
  name: z.string(),
  photoUrl: z.string().nullable(),
  role,
  ownerVerified: z.boolean(),
  /** Notifications of these kinds are listed but raise no alert. */
  mutedKinds: z.array(notificationKind),
  createdAt: z.string(),
});
export type User = z.infer<typeof user>;

export const tokens = z.object({ accessToken: z.string(), refreshToken: z.string() });
export type Tokens = z.infer<typeof tokens>;

const refreshTokenBody = z.object({ refreshToken: z.string().min(1).max(200) });

export const accountsRoutes = {
  sendCode: route({
    method: 'POST',
    path: '/auth/otp/send',
    summary: 'Send a sign-in code to a phone',
    access: 'public',
    body: z.object({ phone: mobileField }),
    reply: z.object({ resendAfter: z.int() }),
  }),
  verifyCode: route({
    method: 'POST',
    path: '/auth/otp/verify',
    summary: 'Sign in with a code; a new phone also needs a password',
    access: 'public',
    body: z.object({
      phone: mobileField,
      code: codeField,
      name: optionalTextField('Name', MAX_NAME).optional(),
      // Its strength is checked only when an account is made, since signing in ignores it.
      password: z.string().optional(),
      role: role.exclude(['admin']).optional(),
      acceptedTerms: z.literal(TERMS_VERSION, 'The terms have changed. Update the app.').optional(),
    }),
    reply: tokens,
  }),
  login: route({
    method: 'POST',
    path: '/auth/login',
    summary: 'Sign in with a password',
    access: 'public',
    body: z.object({ phone: mobileField, password: knownPasswordField }),
    reply: tokens,
  }),
  resetPassword: route({
    method: 'POST',
    path: '/auth/password/reset',
    summary: 'Replace a forgotten password with a fresh code, signing out every other device',
    access: 'public',
    body: z.object({ phone: mobileField, code: codeField, password: newPasswordField }),
    reply: tokens,
  }),
  refresh: route({
    method: 'POST',
    path: '/auth/refresh',
    summary: 'Trade a refresh token for new tokens',
    access: 'public',
    body: refreshTokenBody,
    reply: tokens,
  }),
  logout: route({
    method: 'POST',
    path: '/auth/logout',
    summary: 'Sign a device out',
    access: 'public',
    body: refreshTokenBody,
    reply: emptyObject,
  }),
  me: route({ method: 'GET', path: '/me', summary: 'The signed-in user', access: 'signedIn', reply: user }),
  updateMe: route({
    method: 'PATCH',
    path: '/me',
    summary: 'Change the name, photo or notification settings',
    access: 'signedIn',
    body: z.object({
      name: nameField.optional(),
      photoUrl: z.string().max(200).nullable().optional(),
      mutedKinds: z.array(notificationKind).max(notificationKind.options.length).optional(),
    }),
    reply: user,
  }),
  deleteMe: route({
    method: 'DELETE',
    path: '/me',
    summary: 'Delete the account; refused during a confirmed stay',
    access: 'signedIn',
    body: z.object({ password: knownPasswordField }),
    reply: emptyObject,
  }),
  changePassword: route({
    method: 'PUT',
    path: '/me/password',
    summary: 'Change the password, signing out every other device',
    access: 'signedIn',
    body: z.object({ currentPassword: knownPasswordField, password: newPasswordField }),
    reply: emptyObject,
  }),
  setPushToken: route({
    method: 'PUT',
    path: '/me/push-token',
    summary: 'Link a push token to this device until it signs out',
    access: 'signedIn',
    body: z.object({ token: z.string().min(1).max(500).nullable() }),
    reply: emptyObject,
  }),
};
