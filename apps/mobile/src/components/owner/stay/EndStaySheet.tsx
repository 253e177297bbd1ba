import { zodResolver } from '@hookform/resolvers/zod';
import { formatDay, type Day } from '@pg-booking/shared/rules/dates';
import { defaultEnd, endProblem, endsAtOnce, latestEnd } from '@pg-booking/shared/rules/ending';
import { formatRupees } from '@pg-booking/shared/rules/money';
import { MAX_TEXT } from '@pg-booking/shared/rules/text';
import { ending, type BookingDetail } from '@pg-booking/shared/schemas/bookings';
import { useForm, useWatch } from 'react-hook-form';
import type { StaySheetProps } from '@/components/booking/stay/NoticeSheet';
import { SettlementPreview } from '@/components/dues/SettlementPanel';
import { Button, Checkbox, FormDateField, FormError, FormField, Notice, Sheet, toast } from '@/components/ui';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useConfirmedEnding } from '@/hooks/useStayAction';
import { useCompleteBookingMutation } from '@/store/bookingsApi';
import { submitTo } from '@/utils/submitTo';

const endingForm = ending.required({ endOn: true });

function effectOf(booking: BookingDetail, endOn: Day) {
  if (endOn === booking.checkIn)
    return 'Nothing is charged, the beds are freed, and any payment becomes credit.';
  const money =
    booking.type === 'day'
      ? `The total stays ${formatRupees(booking.total ?? 0)}.`
      : 'A month that has begun is charged in full.';
  const until = endsAtOnce(booking, endOn, booking.today) ? '' : ' The stay is Confirmed until then.';
  return `The beds are free from ${formatDay(endOn)}.${until} ${money}`;
}

export function EndStaySheet({ booking, open, onClose }: StaySheetProps) {
  const { id, checkIn, today } = booking;
  const usualEnd = defaultEnd(booking, today);
  const form = useForm({ resolver: zodResolver(endingForm), defaultValues: { endOn: usualEnd, reason: '' } });
  const endOn = useWatch({ control: form.control, name: 'endOn' });
  const [complete, { isLoading }] = useCompleteBookingMutation();
  const saveEnding = useConfirmedEnding();
  const isOffline = useIsOffline();
  const isInRange = !endProblem(booking, endOn, today);
  const isLater = isInRange && !endsAtOnce(booking, endOn, today);

  const save = submitTo(form, async (body) => {
    if (!(await saveEnding((confirm) => complete({ params: { id }, body: { ...body, confirm } }).unwrap())))
      return;
    toast.success(isLater ? 'End date saved' : 'Stay completed');
    onClose();
  });

  const footer = (
    <>
      <FormError control={form.control} />
      <Button
        variant="ink"
        label={isLater ? 'Save end date' : 'Mark as completed'}
        busy={isLoading}
        disabled={isOffline}
        onPress={save}
      />
    </>
  );

  return (
    <Sheet open={open} onClose={onClose} title="End this stay" footer={footer}>
      <FormDateField
        control={form.control}
        name="endOn"
        label="End date"
        min={checkIn}
        max={latestEnd(booking, today)}
      />
      {usualEnd !== checkIn && (
        <Checkbox
          label="The guest did not stay"
          value={endOn === checkIn}
          onChange={(isNoShow) => form.setValue('endOn', isNoShow ? checkIn : usualEnd)}
        />
      )}
      {isInRange && (
        <Notice
          tone={endOn === checkIn ? 'caution' : 'brand'}
          title={endOn === checkIn ? 'Closes as “Did not stay”' : undefined}
          message={effectOf(booking, endOn)}
        />
      )}
      {isInRange && booking.type === 'month' && <SettlementPreview bookingId={id} endOn={endOn} />}
      <FormField
        control={form.control}
        name="reason"
        label="Reason (optional)"
        hint="The guest will read this."
        maxCharacters={MAX_TEXT}
      />
    </Sheet>
  );
}
