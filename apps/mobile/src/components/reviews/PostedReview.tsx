import type { OwnReview } from '@pg-booking/shared/schemas/reviews';
import { Body, Button, Footer, Notice, toast, useConfirm } from '@/components/ui';
import { useIsJustShown } from '@/hooks/useIsJustShown';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useRestoreReviewMutation, useWithdrawReviewMutation } from '@/store/reviewsApi';
import { ReviewCard } from './ReviewCard';
import { useFlagSheet } from './useFlagSheet';

function Standing({ review }: { review: OwnReview }) {
  if (review.hiddenReason !== null)
    return <Notice tone="danger" title="Hidden by the operator" message={review.hiddenReason} />;
  if (review.isWithdrawn)
    return (
      <Notice
        tone="quiet"
        icon="eye-off-outline"
        title="Withdrawn"
        message="Only you can see it, and its stars do not count."
      />
    );
  return (
    <Notice
      tone="good"
      title="Thank you. Your review is posted."
      message="Each stay has one review. You can edit it at any time."
    />
  );
}

export function PostedReview({ review, onEdit }: { review: OwnReview; onEdit: () => void }) {
  const [withdraw, withdrawing] = useWithdrawReviewMutation();
  const [restore, restoring] = useRestoreReviewMutation();
  const { flag, flagSheet } = useFlagSheet({ canMute: false });
  const confirm = useConfirm();
  // Withdraw appears under the finger that has just pressed Post, Save or Restore.
  const isJustShown = useIsJustShown(review.isWithdrawn ? 'withdrawn' : 'posted');
  const isDisabled = useIsOffline() || isJustShown;
  const request = { params: { id: review.id } };
  const isHidden = review.hiddenReason !== null;

  async function askToWithdraw() {
    const isSure = await confirm({
      title: 'Withdraw your review?',
      message: isHidden
        ? 'It will stay off the PG’s page even if the operator stops hiding it. You cannot restore it while it is hidden.'
        : 'It leaves the PG’s page and its rating. You can restore it later.',
      confirmLabel: 'Withdraw',
      danger: true,
    });
    if (isSure) await withdraw(request).unwrap().catch(toast.error);
  }

  return (
    <>
      <Body>
        <Standing review={review} />
        <ReviewCard
          review={review}
          onFlag={isHidden || review.isWithdrawn ? undefined : (piece) => flag(review.id, piece)}
        />
      </Body>
      <Footer>
        <Button label="Edit my review" disabled={isDisabled} onPress={onEdit} />
        {!review.isWithdrawn && (
          <Button
            label="Withdraw my review"
            variant="outline"
            busy={withdrawing.isLoading}
            disabled={isDisabled}
            onPress={askToWithdraw}
          />
        )}
        {review.isWithdrawn && !isHidden && (
          <Button
            label="Restore my review"
            variant="outline"
            busy={restoring.isLoading}
            disabled={isDisabled}
            onPress={() => restore(request).unwrap().catch(toast.error)}
          />
        )}
      </Footer>
      {flagSheet}
    </>
  );
}
