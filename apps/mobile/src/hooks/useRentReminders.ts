import { useCallback } from 'react';
import { scheduleRentReminders } from '@/services/rentReminders';
import { useMyDuesQuery } from '@/store/duesApi';
import { useSession } from './useSession';
import { useWhenInFront } from './useWhenInFront';

/** Keeps the phone's reminders in step with the due dates. Use it once, after the sign-in is restored. */
export function useRentReminders(isEnabled: boolean) {
  const isWanted = useSession().user?.role === 'seeker' && isEnabled;
  const dueDates = useMyDuesQuery(undefined, { skip: !isWanted }).currentData?.dueDates;
  const wanted = isWanted ? dueDates : null;
  // Permission can come after the dates, from the system's prompt or its settings.
  useWhenInFront(useCallback(() => wanted !== undefined && scheduleRentReminders(wanted), [wanted]));
}
