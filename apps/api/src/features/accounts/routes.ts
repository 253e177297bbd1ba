import { accountsRoutes as routes } from '@pg-booking/shared/schemas/accounts';
import { endpoint, type Endpoint } from '../../http/endpoint';
import { sendCode } from './codes';
import { deleteAccount } from './deletion';
import { changePassword, profileOf, updateProfile } from './profile';
import { endSession, linkPushToken, refreshSession } from './sessions';
import { resetPassword, signInWithCode, signInWithPassword } from './signIn';

// These commit a wrong guess even though they refuse the request.
const GUESSABLE = { transaction: false, rateShare: 0.2 } as const;

export const accountsEndpoints: Endpoint[] = [
  endpoint(routes.sendCode, (ctx, { body }) => sendCode(ctx, body.phone), {
    transaction: false,
    rateShare: 0.05,
  }),
  endpoint(routes.verifyCode, (ctx, { body }) => signInWithCode(ctx, body), GUESSABLE),
  endpoint(routes.login, (ctx, { body }) => signInWithPassword(ctx, body), GUESSABLE),
  endpoint(routes.resetPassword, (ctx, { body }) => resetPassword(ctx, body), GUESSABLE),
  endpoint(routes.refresh, (ctx, { body }) => refreshSession(ctx, body.refreshToken), { transaction: false }),
  endpoint(routes.logout, (ctx, { body }) => endSession(ctx, body.refreshToken)),
  endpoint(routes.me, (ctx, { user }) => profileOf(ctx, user)),
  endpoint(routes.updateMe, (ctx, { user, body }) => updateProfile(ctx, user, body)),
  endpoint(routes.deleteMe, (ctx, { user, body }) => deleteAccount(ctx, user, body.password), GUESSABLE),
  endpoint(routes.changePassword, (ctx, { user, body }) => changePassword(ctx, user, body), GUESSABLE),
  endpoint(routes.setPushToken, (ctx, { user, body }) => linkPushToken(ctx, user.sessionId, body.token)),
];
