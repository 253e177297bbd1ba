import { z } from 'zod';

export const role = z.enum(['seeker', 'owner', 'admin']);
export type Role = z.infer<typeof role>;

export const gender = z.enum(['men', 'women', 'coed']);
export type Gender = z.infer<typeof gender>;
export const GENDER_LABELS: Record<Gender, string> = { men: 'Men', women: 'Women', coed: 'Co-ed' };

export const category = z.enum(['standard', 'premium']);
export type Category = z.infer<typeof category>;
export const CATEGORY_LABELS: Record<Category, string> = { standard: 'Standard', premium: 'Premium' };

export const stayType = z.enum(['day', 'month']);
export type StayType = z.infer<typeof stayType>;

export const pgStatus = z.enum(['draft', 'pending', 'live', 'hidden']);
export type PgStatus = z.infer<typeof pgStatus>;

export const bookingStatus = z.enum(['PendingApproval', 'Confirmed', 'Rejected', 'Cancelled', 'Completed']);
export type BookingStatus = z.infer<typeof bookingStatus>;

export const notificationKind = z.enum([
  'statusChange',
  'rentDue',
  'paymentRecorded',
  'review',
  'feedback',
  'verification',
]);
export type NotificationKind = z.infer<typeof notificationKind>;

export const menuItem = z.object({
  /** 0 is Sunday. */
  weekday: z.int().min(0).max(6),
  meal: z.enum(['breakfast', 'lunch', 'dinner']),
  items: z.string(),
});
export type MenuItem = z.infer<typeof menuItem>;

/** The amenities that the editor offers and search can filter by. A PG may list others too. */
export const AMENITIES = [
  'Wi-Fi',
  'Food',
  'AC',
  'Attached bathroom',
  'Geyser',
  'Washing machine',
  'Power backup',
  'CCTV',
  'Security guard',
  'Housekeeping',
  'Water purifier',
  'Cupboard',
  'Study table',
  'Fridge',
  'Lift',
  'TV',
  'Bike parking',
  'Car parking',
] as const;

export const sharingLabel = (sharing: number) => (sharing === 1 ? 'Single' : `${sharing}-sharing`);
