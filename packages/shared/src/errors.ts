/** Every error code and its HTTP status. A cause gets its own code only where a client acts on it. */
export const ERROR_STATUS = {
  malformed_request: 400,
  unauthenticated: 401,
  wrong_credentials: 401,
  forbidden: 403,
  not_found: 404,
  request_timeout: 408,
  conflict: 409,
  not_enough_beds: 409,
  room_clash: 409,
  price_changed: 409,
  status_changed: 409,
  too_many_requests_pending: 409,
  confirmation_needed: 409,
  already_reviewed: 409,
  too_large: 413,
  unsupported_media: 415,
  invalid_input: 422,
  wrong_code: 422,
  profile_required: 422,
  idempotency_key_reused: 422,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

export interface ErrorDetails {
  /** With 422: the message for each field, by its dotted path. */
  fields?: Record<string, string>;
  /** With 429: seconds to wait. */
  retryAfter?: number;
  /** With `not_enough_beds`. */
  beds_left?: number;
  /** With `status_changed`: the booking's status now. */
  status?: string;
  /** With `price_changed`: the rate that can supply the beds now. */
  rate?: number;
  /** With `confirmation_needed`: the rupees at stake, where there are any. */
  amount?: number;
  /** With `already_reviewed`. */
  reviewId?: string;
}

export interface ErrorBody extends ErrorDetails {
  code: ErrorCode;
  message: string;
}

/** A refusal whose message is fit to show to the user. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: ErrorDetails = {},
  ) {
    super(message);
  }
}

export const invalidField = (field: string, message: string) =>
  new Refusal('invalid_input', message, { fields: { [field]: message } });

/** Also the answer for somebody else's record, so that its existence stays private. */
export const notFound = (thing: string) => new Refusal('not_found', `We could not find that ${thing}.`);

export const notEnoughBeds = (bedsLeft: number) =>
  new Refusal('not_enough_beds', `Only ${bedsLeft} beds left`, { beds_left: bedsLeft });
