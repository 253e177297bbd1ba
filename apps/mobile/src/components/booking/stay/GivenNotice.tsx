import { formatDay } from '@pg-booking/shared/rules/dates';
import { isNoticeOverdue } from '@pg-booking/shared/rules/ending';
import type { BookingDetail } from '@pg-booking/shared/schemas/bookings';
import { Button, Notice } from '@/components/ui';
import { useIsOffline } from '@/hooks/useIsOffline';
import { reportOutcome } from '@/hooks/useStayAction';
import { useRaiseNoticeMutation, useWithdrawNoticeMutation } from '@/store/bookingsApi';

/** The resident's view of a notice that the owner has not accepted yet. */
export function GivenNotice({
  booking: { id, leavingOn, checkOut, noticeRaisedAt, today },
}: {
  booking: BookingDetail;
}) {
  const [withdraw, withdrawing] = useWithdrawNoticeMutation();
  const [raise, raising] = useRaiseNoticeMutation();
  const isOffline = useIsOffline();
  if (!leavingOn) return null;

  const unanswered = checkOut
    ? `The owner has set a later end, ${formatDay(checkOut)}. Agree to it, or raise your notice with support once its date has passed.`
    : 'Waiting for the owner to accept. If the date passes with no answer, you can raise it with support.';
  // Without the notice, the owner's end date stands.
  const [dropLabel, dropped] = checkOut
    ? [`Agree to ${formatDay(checkOut, 'D MMM')}`, 'Leaving date agreed']
    : ['Take back notice', 'Notice taken back'];

  return (
    <Notice
      tone="waiting"
      title={`Notice given for ${formatDay(leavingOn)}`}
      message={noticeRaisedAt ? 'Support has your notice and can end the stay on that date.' : unanswered}
    >
      {!noticeRaisedAt && isNoticeOverdue(leavingOn, today) && (
        <Button
          small
          className="mt-2"
          label="Raise with support"
          busy={raising.isLoading}
          disabled={isOffline}
          onPress={() => reportOutcome(raise({ params: { id }, body: {} }).unwrap(), 'Sent to support')}
        />
      )}
      <Button
        small
        variant="outline"
        className="mt-2"
        label={dropLabel}
        busy={withdrawing.isLoading}
        disabled={isOffline}
        onPress={() => reportOutcome(withdraw({ params: { id } }).unwrap(), dropped)}
      />
    </Notice>
  );
}
