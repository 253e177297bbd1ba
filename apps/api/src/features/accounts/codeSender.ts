import { Refusal } from '@pg-booking/shared/errors';

// Shorter than the app's own timeout, so that the user hears why.
const GATEWAY_TIMEOUT_MS = 10_000;

/** Delivers a sign-in code, or throws a refusal that says why it could not. */
export interface CodeSender {
  send(phone: string, code: string): Promise<void>;
}

const notSent = (reason: string) =>
  new Refusal(
    'unavailable',
    `We could not send the code: ${reason}. If you have a password, sign in with it.`,
  );

export function gatewayCodeSender(gatewayUrl: string | undefined): CodeSender {
  return {
    async send(phone, code) {
      if (!gatewayUrl) throw notSent('this server has no SMS gateway set up');
      const response = await fetch(gatewayUrl, {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify({ phone, code }),
        redirect: 'manual',
        signal: AbortSignal.timeout(GATEWAY_TIMEOUT_MS),
      }).catch(() => {
        throw notSent('the SMS gateway did not answer');
      });
      await response.body?.cancel();
      if (!response.ok) throw notSent(`the SMS gateway refused it with status ${response.status}`);
    },
  };
}
