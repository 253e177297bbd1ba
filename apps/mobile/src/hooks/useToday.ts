import { dayInIndia } from '@pg-booking/shared/rules/dates';
import { useAppSelector } from '@/store';

/** India's date by the server's clock, whatever the device's clock and time zone say. */
export const useToday = () =>
  useAppSelector(({ connection }) =>
    dayInIndia(new Date(Date.now() + connection.clockOffsetMs).toISOString()),
  );
