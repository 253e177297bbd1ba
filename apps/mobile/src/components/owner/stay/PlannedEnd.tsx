import { formatDay } from '@pg-booking/shared/rules/dates';
import type { BookingDetail } from '@pg-booking/shared/schemas/bookings';
import { Button, Notice, toast } from '@/components/ui';
import { useIsOffline } from '@/hooks/useIsOffline';
import { reportOutcome, useConfirmedEnding } from '@/hooks/useStayAction';
import { useAcceptNoticeMutation, useWithdrawEndDateMutation } from '@/store/bookingsApi';

/** A resident's notice to accept, or an end date that the owner can still take back. */
export function PlannedEnd({ booking }: { booking: BookingDetail }) {
  const { id, leavingOn, checkOut, noticeRaisedAt } = booking;
  const [accept, accepting] = useAcceptNoticeMutation();
  const [withdraw, withdrawing] = useWithdrawEndDateMutation();
  const saveEnding = useConfirmedEnding();
  const isOffline = useIsOffline();

  if (leavingOn) {
    const acceptNotice = () =>
      saveEnding((confirm) => accept({ params: { id }, body: { leavingOn, confirm } }).unwrap()).then(
        (isSaved) => isSaved && toast.success('Notice accepted'),
        toast.error,
      );
    return (
      <Notice
        tone="waiting"
        title={`Notice to leave on ${formatDay(leavingOn)}`}
        message={`Accepting ends the stay that day and offers the bed from then.${noticeRaisedAt ? ' The resident has raised this with support.' : ''}`}
      >
        <Button
          small
          className="mt-2"
          label="Accept notice"
          busy={accepting.isLoading}
          disabled={isOffline}
          onPress={acceptNotice}
        />
      </Notice>
    );
  }
  if (!checkOut) return null;
  return (
    <Notice title={`Leaving on ${formatDay(checkOut)}`} message="The bed can be booked from that day.">
      <Button
        small
        variant="outline"
        className="mt-2"
        label="Remove end date"
        busy={withdrawing.isLoading}
        disabled={isOffline}
        onPress={() => reportOutcome(withdraw({ params: { id } }).unwrap(), 'The stay continues')}
      />
    </Notice>
  );
}
