import type { ErrorEvent } from '@sentry/react-native';

const RECORD_ID = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/gi;
const QUERY_STRING = /\?\S+/g;
const TOKEN = /[\w-]{40,}|eyJ[\w.-]+/g;
const COORDINATE = /-?\d+\.\d{3,}/g;
const PHONE_OR_CODE = /\+?\d([\s-]?\d){5,}/g;

export const routePatternOf = (url: string) => url.replace(QUERY_STRING, '').replace(RECORD_ID, ':id');

const scrubText = (text: string) =>
  [TOKEN, COORDINATE, PHONE_OR_CODE].reduce(
    (rest, secret) => rest.replace(secret, '[removed]'),
    routePatternOf(text),
  );

const HARMLESS_PARTS = [
  'event_id',
  'timestamp',
  'level',
  'platform',
  'release',
  'dist',
  'environment',
  'sdk',
  'debug_meta',
  'fingerprint',
  'tags',
] as const;

/** Copies only the listed parts, so that whatever else the SDK gathers stays on the device. */
export function scrubEvent(event: ErrorEvent): ErrorEvent {
  return {
    ...Object.fromEntries(HARMLESS_PARTS.map((part) => [part, event[part]])),
    type: event.type,
    user: event.user?.id ? { id: event.user.id } : undefined,
    message: event.message && scrubText(event.message),
    exception: event.exception && {
      values: event.exception.values?.map(({ type, value, mechanism, stacktrace }) => ({
        type,
        value: value && scrubText(value),
        mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
        stacktrace: stacktrace && {
          frames: stacktrace.frames?.map(({ filename, function: name, lineno, colno, in_app }) => ({
            filename: filename?.replace(QUERY_STRING, ''),
            function: name,
            lineno,
            colno,
            in_app,
          })),
        },
      })),
    },
  };
}
