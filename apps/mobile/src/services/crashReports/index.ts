import type { Outcome } from '@pg-booking/client';
import { http } from '../http';
import { loadSentry } from './loadSentry';
import { routePatternOf, scrubEvent } from './scrub';

let sentry: Awaited<ReturnType<typeof loadSentry>> | undefined;
let userId: string | undefined;

function reportFailedCall({ call, error }: Outcome) {
  // Being offline is no fault, and every poll would report it.
  if (!error || error.code === 'unreachable') return;
  const tags = { method: call.method ?? 'GET', route: routePatternOf(call.url), status: error.httpStatus };
  sentry?.captureMessage(`${tags.method} ${tags.route} failed with ${tags.status}`, {
    level: tags.status >= 400 && tags.status < 500 ? 'warning' : 'error',
    tags,
    fingerprint: Object.values(tags).map(String),
  });
}

export function setCrashUser(id: string | undefined) {
  userId = id;
  sentry?.setUser(id ? { id } : null);
}

export const reportCrash = (error: unknown) => void sentry?.captureException(error);

/** Without a DSN nothing is started and nothing is sent. */
export async function startCrashReports(dsn: string | undefined) {
  if (!dsn) return;
  sentry = await loadSentry();
  sentry.init({
    dsn,
    sendDefaultPii: false,
    // Breadcrumbs hold addresses and typed text, and native crashes do not pass through `beforeSend`.
    maxBreadcrumbs: 0,
    attachScreenshot: false,
    attachViewHierarchy: false,
    enableAutoSessionTracking: false,
    beforeSend: scrubEvent,
  });
  setCrashUser(userId);
  http.onOutcome(reportFailedCall);
}
