import { Refusal } from '@pg-booking/shared/errors';

/** Delivers a sign-in code, or throws a refusal that says why it could not. */
export interface CodeSender {
  send(phone: string, code: string): Promise<void>;
}

export function gatewayCodeSender(_gatewayUrl: string | undefined): CodeSender {
  return { send: () => Promise.reject(new Refusal('unavailable', 'Codes cannot be sent.')) };
}
