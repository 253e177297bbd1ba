import type { NotificationKind, Role } from '@pg-booking/shared/schemas/kinds';
import type { IconName } from '@/components/ui';

export const NOTIFICATION_KINDS: Record<NotificationKind, { title: string; icon: IconName; onlyFor?: Role }> =
  {
    statusChange: { title: 'Booking updates', icon: 'bed-outline' },
    rentDue: { title: 'Rent reminders', icon: 'calendar-outline', onlyFor: 'seeker' },
    paymentRecorded: { title: 'Payments', icon: 'receipt-outline' },
    review: { title: 'Reviews', icon: 'star-outline' },
    feedback: { title: 'Feedback', icon: 'chatbubble-outline', onlyFor: 'owner' },
    verification: { title: 'Verification', icon: 'shield-checkmark-outline', onlyFor: 'owner' },
  };
