import { zodResolver } from '@hookform/resolvers/zod';
import { MAX_TEXT } from '@pg-booking/shared/rules/text';
import { pieceWithReason, type Piece } from '@pg-booking/shared/schemas/reviews';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Button, FormError, FormField, Sheet, Text, toast } from '@/components/ui';
import { useRequireSignIn } from '@/hooks/useRequireSignIn';
import { useSession } from '@/hooks/useSession';
import { useMuteAuthorMutation, useReportReviewMutation } from '@/store/reviewsApi';
import { showServerError } from '@/utils/showServerError';

/** One sheet for a whole list: `flag` opens it on a review or a reply. */
export function useFlagSheet({ canMute = true } = {}) {
  const requireSignIn = useRequireSignIn();
  const { isSignedIn } = useSession();
  const [target, setTarget] = useState({ id: '', piece: 'review' as Piece, isOpen: false });
  const [report, reporting] = useReportReviewMutation();
  const [mute, muting] = useMuteAuthorMutation();
  const form = useForm({ resolver: zodResolver(pieceWithReason), defaultValues: { reason: '' } });
  const { id, piece, isOpen } = target;
  const close = () => setTarget({ ...target, isOpen: false });

  async function finish(saving: Promise<unknown>, message: string) {
    try {
      await saving;
      form.reset();
      close();
      toast.success(message);
    } catch (error) {
      showServerError(form, error);
    }
  }

  const sendReport = form.handleSubmit(({ reason }) =>
    finish(report({ params: { id }, body: { piece, reason } }).unwrap(), 'Report sent to the operator'),
  );
  const hideAuthor = () =>
    finish(mute({ params: { id }, body: { piece } }).unwrap(), 'You will no longer see this author');

  const flag = (nextId: string, nextPiece: Piece) =>
    requireSignIn(() => {
      if (nextId !== id || nextPiece !== piece) form.reset();
      setTarget({ id: nextId, piece: nextPiece, isOpen: true });
    })();

  const flagSheet = (
    <Sheet open={isOpen && isSignedIn} onClose={close} title={`Report this ${piece}`}>
      <Text variant="small" tone="muted">
        The operator reads every report. The author is not told who sent it.
      </Text>
      <FormField
        control={form.control}
        name="reason"
        label="What is wrong with it?"
        multiline
        maxCharacters={MAX_TEXT}
      />
      <FormError control={form.control} />
      <Button label="Send report" variant="ink" busy={reporting.isLoading} onPress={sendReport} />
      {canMute && (
        <Button
          label="Hide this author for me"
          variant="outline"
          busy={muting.isLoading}
          onPress={hideAuthor}
        />
      )}
    </Sheet>
  );
  return { flag, flagSheet };
}
