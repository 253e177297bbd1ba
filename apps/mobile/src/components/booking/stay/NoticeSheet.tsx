import { zodResolver } from '@hookform/resolvers/zod';
import { addDays, earlierOf, laterOf } from '@pg-booking/shared/rules/dates';
import { lastBookableDay } from '@pg-booking/shared/rules/stayLimits';
import { plural } from '@pg-booking/shared/rules/text';
import { leavingNotice, type BookingDetail } from '@pg-booking/shared/schemas/bookings';
import { useForm } from 'react-hook-form';
import { Button, FormDateField, FormError, Sheet, Text, toast } from '@/components/ui';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useGiveNoticeMutation } from '@/store/bookingsApi';
import { submitTo } from '@/utils/submitTo';

export interface StaySheetProps {
  booking: BookingDetail;
  open: boolean;
  onClose: () => void;
}

export function NoticeSheet({ booking, open, onClose }: StaySheetProps) {
  const { id, today, checkIn, checkOut, noticeDays } = booking;
  const earliest = laterOf(today, addDays(checkIn, 1));
  const latest = checkOut ? addDays(checkOut, -1) : lastBookableDay(today);
  const form = useForm({
    resolver: zodResolver(leavingNotice),
    defaultValues: { leavingOn: earlierOf(laterOf(addDays(today, noticeDays), earliest), latest) },
  });
  const [giveNotice, { isLoading }] = useGiveNoticeMutation();
  const isOffline = useIsOffline();

  const send = submitTo(form, async (body) => {
    await giveNotice({ params: { id }, body }).unwrap();
    toast.success('Notice sent to the owner');
    onClose();
  });

  const footer = (
    <>
      <FormError control={form.control} />
      <Button label="Send notice" busy={isLoading} disabled={isOffline} onPress={send} />
    </>
  );

  return (
    <Sheet open={open} onClose={onClose} title="Give notice" footer={footer}>
      <Text tone="muted">
        Your stay ends on this day once the owner accepts. A month that has begun is charged in full.
      </Text>
      <FormDateField
        control={form.control}
        name="leavingOn"
        label="Leaving date"
        hint={noticeDays ? `The agreed notice period is ${plural(noticeDays, 'day')}.` : undefined}
        min={earliest}
        max={latest}
      />
    </Sheet>
  );
}
