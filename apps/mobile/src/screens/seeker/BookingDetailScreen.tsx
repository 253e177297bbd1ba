import { Screen } from '@/components/ui';

export const BookingDetailScreen = () => <Screen title="BookingDetail">{null}</Screen>;
