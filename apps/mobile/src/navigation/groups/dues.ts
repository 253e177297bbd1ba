import { ReceiptScreen } from '@/screens/common/ReceiptScreen';
import type { ScreenGroup } from '../types';

export type DuesParams = {
  Receipt: { bookingId: string; paymentId: string };
};

export const duesScreens: ScreenGroup<DuesParams> = {
  Receipt: { component: ReceiptScreen, path: 'bookings/:bookingId/receipts/:paymentId', access: 'signedIn' },
};
