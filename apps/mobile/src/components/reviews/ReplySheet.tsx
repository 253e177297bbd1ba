import { zodResolver } from '@hookform/resolvers/zod';
import { MAX_TEXT } from '@pg-booking/shared/rules/text';
import { replyFields, type PublicReview } from '@pg-booking/shared/schemas/reviews';
import { useForm } from 'react-hook-form';
import { FormField, FormSheet, Text } from '@/components/ui';
import { useReplyToReviewMutation } from '@/store/reviewsApi';

export function ReplySheet({ review, onClose }: { review: PublicReview; onClose: () => void }) {
  const [saveReply] = useReplyToReviewMutation();
  const form = useForm({
    resolver: zodResolver(replyFields),
    defaultValues: { text: review.reply?.text ?? '' },
  });
  return (
    <FormSheet
      form={form}
      title={`Reply to ${review.authorName}`}
      submitLabel="Post reply"
      save={async ({ body }) => {
        await saveReply({ params: { id: review.id }, body }).unwrap();
        return 'Reply posted';
      }}
      onClose={onClose}
    >
      {review.text !== '' && (
        <Text variant="small" tone="muted" numberOfLines={4}>
          “{review.text}”
        </Text>
      )}
      <FormField
        control={form.control}
        name="text"
        label="Your reply"
        hint="Everyone can read it. Leave out rooms and phone numbers."
        multiline
        maxCharacters={MAX_TEXT}
      />
    </FormSheet>
  );
}
