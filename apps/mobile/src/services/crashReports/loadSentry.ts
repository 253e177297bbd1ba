import * as Sentry from '@sentry/react-native';

export const loadSentry = async () => Sentry;
