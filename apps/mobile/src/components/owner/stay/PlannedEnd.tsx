import { formatDay, type Day } from '@pg-booking/shared/rules/dates';
import { shortNoticeText } from '@pg-booking/shared/rules/ending';
import type { BookingDetail } from '@pg-booking/shared/schemas/bookings';
import { Button, Notice, toast } from '@/components/ui';
import { useIsOffline } from '@/hooks/useIsOffline';
import { reportOutcome, useConfirmedEnding } from '@/hooks/useStayAction';
import { useAcceptNoticeMutation, useWithdrawEndDateMutation } from '@/store/bookingsApi';

function OpenNotice({ booking, leavingOn }: { booking: BookingDetail; leavingOn: Day }) {
  const { id, checkOut, noticeDays, noticeShortBy, noticeRaisedAt } = booking;
  const [accept, accepting] = useAcceptNoticeMutation();
  const saveEnding = useConfirmedEnding();
  const isOffline = useIsOffline();

  const acceptNotice = () =>
    saveEnding((confirm) => accept({ params: { id }, body: { leavingOn, confirm } }).unwrap()).then(
      (isSaved) => isSaved && toast.success('Notice accepted'),
      toast.error,
    );
  const sentences = [
    shortNoticeText(noticeShortBy, noticeDays),
    `Accepting ends the stay on ${formatDay(leavingOn, 'D MMM')} and offers the bed from then.`,
    checkOut && 'The resident has not agreed to your later date.',
    noticeRaisedAt && 'The resident has raised this with support.',
  ];
  return (
    <Notice
      tone="waiting"
      title={`${noticeShortBy ? 'Short notice' : 'Notice'} to leave on ${formatDay(leavingOn)}`}
      message={sentences.filter(Boolean).join(' ')}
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

function EndDate({ id, checkOut }: { id: string; checkOut: Day }) {
  const [withdraw, withdrawing] = useWithdrawEndDateMutation();
  const isOffline = useIsOffline();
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

/** A resident's notice to accept, and an end date that the owner can still take back. */
export function PlannedEnd({ booking }: { booking: BookingDetail }) {
  const { id, leavingOn, checkOut } = booking;
  return (
    <>
      {leavingOn && <OpenNotice booking={booking} leavingOn={leavingOn} />}
      {checkOut && <EndDate id={id} checkOut={checkOut} />}
    </>
  );
}
