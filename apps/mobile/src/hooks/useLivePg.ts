import { useIsFocused } from '@react-navigation/native';
import { useGetPgQuery } from '@/store/pgsApi';

const REFRESH_MS = 15_000;

/** A PG whose free beds stay fresh while the calling screen is the one in view. */
export const useLivePg = (id: string) =>
  useGetPgQuery(
    { params: { id } },
    { pollingInterval: useIsFocused() ? REFRESH_MS : 0, skipPollingIfUnfocused: true },
  );
