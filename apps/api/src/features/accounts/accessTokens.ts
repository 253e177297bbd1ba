import { Refusal } from '@pg-booking/shared/errors';
import type { Instant } from '@pg-booking/shared/rules/dates';
import type { Role } from '@pg-booking/shared/schemas/kinds';
import { createSigner, createVerifier } from 'fast-jwt';

const LIFETIME_SECONDS = 15 * 60;

interface Claims {
  sub: string;
  /** The session, so that signing a device out ends its token at once. */
  sid: string;
  role: Role;
  exp: number;
}

export const signInAgain = () => new Refusal('unauthenticated', 'Please sign in again.');

const secondsOf = (instant: Instant) => Math.floor(Date.parse(instant) / 1000);

export function createAccessTokens(secret: string) {
  const sign = createSigner({ key: secret, algorithm: 'HS256', noTimestamp: true });
  // Expiry is checked below, against the server's own clock.
  const verify = createVerifier({ key: secret, algorithms: ['HS256'], ignoreExpiration: true });

  return {
    issue: (claims: Omit<Claims, 'exp'>, now: Instant) =>
      sign({ ...claims, exp: secondsOf(now) + LIFETIME_SECONDS }),
    read(token: string, now: Instant) {
      let claims: Claims;
      try {
        claims = verify(token);
      } catch {
        throw signInAgain();
      }
      if (claims.exp <= secondsOf(now)) throw signInAgain();
      return claims;
    },
  };
}

export type AccessTokens = ReturnType<typeof createAccessTokens>;
