import { zodResolver } from '@hookform/resolvers/zod';
import { MAX_TEXT } from '@pg-booking/shared/rules/text';
import { replyFields, type PublicReview } from '@pg-booking/shared/schemas/reviews';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Button, FormError, FormField, Sheet, toast } from '@/components/ui';
import { useReplyToReviewMutation } from '@/store/reviewsApi';
import { showServerError } from '@/utils/showServerError';

/** One sheet for a whole list. A draft is kept until the owner turns to another review. */
export function useReplySheet() {
  const [target, setTarget] = useState({ id: '', authorName: '', isOpen: false });
  const [save, { isLoading }] = useReplyToReviewMutation();
  const form = useForm({ resolver: zodResolver(replyFields), defaultValues: { text: '' } });
  const close = () => setTarget({ ...target, isOpen: false });

  function replyTo({ id, authorName, reply }: PublicReview) {
    if (id !== target.id) form.reset({ text: reply?.text ?? '' });
    setTarget({ id, authorName, isOpen: true });
  }

  const send = form.handleSubmit(async (body) => {
    try {
      await save({ params: { id: target.id }, body }).unwrap();
      close();
      toast.success('Reply posted');
    } catch (error) {
      showServerError(form, error);
    }
  });

  const replySheet = (
    <Sheet open={target.isOpen} onClose={close} title={`Reply to ${target.authorName}`}>
      <FormField
        control={form.control}
        name="text"
        label="Your reply"
        hint="Everyone can read it. Leave out rooms and phone numbers."
        multiline
        maxCharacters={MAX_TEXT}
      />
      <FormError control={form.control} />
      <Button label="Post reply" busy={isLoading} onPress={send} />
    </Sheet>
  );
  return { replyTo, replySheet };
}
