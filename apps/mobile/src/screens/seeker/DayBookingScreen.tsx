import { Screen } from '@/components/ui';

export const DayBookingScreen = () => <Screen title="DayBooking">{null}</Screen>;
