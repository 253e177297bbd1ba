import { useIsFocused } from '@react-navigation/native';

const POLL_MS = 15_000;

/** Query options for a screen that waits on the other party: it keeps asking while it is in front. */
export const useBookingPolling = () => ({ pollingInterval: useIsFocused() ? POLL_MS : 0 });
