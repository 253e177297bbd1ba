import { zodResolver } from '@hookform/resolvers/zod';
import { addDays, earlierOf, laterOf } from '@pg-booking/shared/rules/dates';
import { lastBookableDay } from '@pg-booking/shared/rules/stayLimits';
import { plural } from '@pg-booking/shared/rules/text';
import { leavingNotice } from '@pg-booking/shared/schemas/bookings';
import { useForm } from 'react-hook-form';
import { FormDateField, FormSheet, Text } from '@/components/ui';
import { useGiveNoticeMutation } from '@/store/bookingsApi';
import type { StaySheetProps } from './stayProps';

export function NoticeSheet({ booking, onClose }: StaySheetProps) {
  const { id, today, checkIn, checkOut, noticeDays } = booking;
  const earliest = laterOf(today, addDays(checkIn, 1));
  const latest = checkOut ? addDays(checkOut, -1) : lastBookableDay(today);
  const form = useForm({
    resolver: zodResolver(leavingNotice),
    defaultValues: { leavingOn: earlierOf(laterOf(addDays(today, noticeDays), earliest), latest) },
  });
  const [giveNotice] = useGiveNoticeMutation();

  return (
    <FormSheet
      title="Give notice"
      submitLabel="Send notice"
      form={form}
      onClose={onClose}
      save={async ({ body }) => {
        await giveNotice({ params: { id }, body }).unwrap();
        return 'Notice sent to the owner';
      }}
    >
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
    </FormSheet>
  );
}
