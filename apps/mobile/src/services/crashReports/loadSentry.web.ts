// Sentry is over a megabyte, so the web build fetches it only when it is to be used.
export const loadSentry = () => import('@sentry/react-native');
