import { zodResolver } from '@hookform/resolvers/zod';
import { formatDay, type Day } from '@pg-booking/shared/rules/dates';
import { defaultEnd, endProblem, endsAtOnce, latestEnd } from '@pg-booking/shared/rules/ending';
import { formatRupees } from '@pg-booking/shared/rules/money';
import { MAX_TEXT } from '@pg-booking/shared/rules/text';
import { ending, type BookingDetail, type Ending } from '@pg-booking/shared/schemas/bookings';
import { useForm, useWatch } from 'react-hook-form';
import type { StaySheetProps } from '@/components/booking/stay/stayProps';
import { SettlementPreview } from '@/components/dues/SettlementPanel';
import { Checkbox, FormDateField, FormField, FormSheet, Notice } from '@/components/ui';
import { useConfirmedEnding } from '@/hooks/useStayAction';
import { useCompleteBookingMutation } from '@/store/bookingsApi';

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

export function EndStaySheet({ booking, onClose }: StaySheetProps) {
  const { id, checkIn, today } = booking;
  const usualEnd = defaultEnd(booking, today);
  const form = useForm({ resolver: zodResolver(endingForm), defaultValues: { endOn: usualEnd, reason: '' } });
  const endOn = useWatch({ control: form.control, name: 'endOn' });
  const [complete] = useCompleteBookingMutation();
  const saveEnding = useConfirmedEnding();
  const isInRange = !endProblem(booking, endOn, today);
  const isLater = isInRange && !endsAtOnce(booking, endOn, today);

  async function save({ body }: { body: Ending }) {
    const isSaved = await saveEnding((confirm) =>
      complete({ params: { id }, body: { ...body, confirm } }).unwrap(),
    );
    if (!isSaved) return null;
    return isLater ? 'End date saved' : 'Stay completed';
  }

  return (
    <FormSheet
      title="End this stay"
      submitLabel={isLater ? 'Save end date' : 'Mark as completed'}
      form={form}
      save={save}
      onClose={onClose}
    >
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
    </FormSheet>
  );
}
