import { zodResolver } from '@hookform/resolvers/zod';
import { toApiError } from '@pg-booking/client';
import { reviewFields, type OwnReview, type ReviewFields } from '@pg-booking/shared/schemas/reviews';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Body, Button, Footer, FormError, Notice } from '@/components/ui';
import { useIdempotencyKey } from '@/hooks/useIdempotencyKey';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useCreateReviewMutation, useEditReviewMutation } from '@/store/reviewsApi';
import { showServerError } from '@/utils/showServerError';
import { ReviewQuestions } from './ReviewQuestions';

const BLANK = {
  stars: 0,
  text: '',
  food: null,
  cleanliness: null,
  safety: null,
  helpfulness: null,
  depositReturned: null,
};

interface ReviewEditorProps {
  bookingId: string;
  asksDeposit: boolean;
  /** The review to edit, or null for a new one. */
  review: OwnReview | null;
  onSaved: () => unknown;
}

export function ReviewEditor({ bookingId, asksDeposit, review, onSaved }: ReviewEditorProps) {
  const [editedId, setEditedId] = useState(review?.id);
  const [create, creating] = useCreateReviewMutation();
  const [edit] = useEditReviewMutation();
  const { idempotencyKey, renewKey } = useIdempotencyKey();
  const isOffline = useIsOffline();
  const form = useForm<ReviewFields>({
    resolver: zodResolver(reviewFields),
    defaultValues: review ? reviewFields.parse(review) : BLANK,
  });
  useLeaveGuard(form.formState.isDirty);

  const refusal = !editedId && creating.error ? toApiError(creating.error) : undefined;

  const save = form.handleSubmit(async (body) => {
    try {
      if (editedId) await edit({ params: { id: editedId }, body }).unwrap();
      else await create({ body: { ...body, bookingId }, idempotencyKey }).unwrap();
      await onSaved();
    } catch (error) {
      const { code, reviewId } = toApiError(error);
      // An earlier try was saved with other words; under a new key the next one is offered as an edit.
      if (code === 'idempotency_key_reused') renewKey();
      if (!reviewId) showServerError(form, error);
    }
  });

  return (
    <>
      <Body>
        <ReviewQuestions control={form.control} asksDeposit={asksDeposit} />
      </Body>
      <Footer>
        <FormError control={form.control} />
        {refusal?.reviewId ? (
          <>
            <Notice tone="caution" message={refusal.message} />
            <Button label="Edit my review" onPress={() => setEditedId(refusal.reviewId)} />
          </>
        ) : (
          <Button
            label={editedId ? 'Save changes' : 'Post review'}
            busy={form.formState.isSubmitting}
            disabled={isOffline}
            onPress={save}
          />
        )}
      </Footer>
    </>
  );
}
