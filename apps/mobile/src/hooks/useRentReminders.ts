import { useEffect } from 'react';
import { scheduleRentReminders } from '@/services/rentReminders';
import { useMyDuesQuery } from '@/store/duesApi';
import { useSession } from './useSession';

/** Keeps the phone's reminders in step with the due dates. Use it once, after the sign-in is restored. */
export function useRentReminders(isEnabled: boolean) {
  const isWanted = useSession().user?.role === 'seeker' && isEnabled;
  const dueDates = useMyDuesQuery(undefined, { skip: !isWanted }).currentData?.dueDates;
  useEffect(() => {
    if (!isWanted) void scheduleRentReminders(null);
    else if (dueDates) void scheduleRentReminders(dueDates);
  }, [isWanted, dueDates]);
}
