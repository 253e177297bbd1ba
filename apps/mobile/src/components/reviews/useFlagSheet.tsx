import { zodResolver } from '@hookform/resolvers/zod';
import { MAX_TEXT } from '@pg-booking/shared/rules/text';
import { pieceWithReason, type Piece } from '@pg-booking/shared/schemas/reviews';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Button, FormField, FormSheet, toast } from '@/components/ui';
import { useRequireSignIn } from '@/hooks/useRequireSignIn';
import { useMuteAuthorMutation, useReportReviewMutation } from '@/store/reviewsApi';
import { showServerError } from '@/utils/showServerError';

interface Target {
  id: string;
  piece: Piece;
}

function FlagSheet({ id, piece, canMute, onClose }: Target & { canMute: boolean; onClose: () => void }) {
  const [report] = useReportReviewMutation();
  const [mute, muting] = useMuteAuthorMutation();
  const form = useForm({ resolver: zodResolver(pieceWithReason), defaultValues: { piece, reason: '' } });

  async function hideAuthor() {
    const { error } = await mute({ params: { id }, body: { piece } });
    if (error) return showServerError(form, error);
    toast.success('You will no longer see this author');
    onClose();
  }

  return (
    <FormSheet
      form={form}
      title={`Report this ${piece}`}
      submitLabel="Send report"
      save={async ({ body }) => {
        await report({ params: { id }, body }).unwrap();
        return 'Report sent to the operator';
      }}
      onClose={onClose}
    >
      <FormField
        control={form.control}
        name="reason"
        label="What is wrong with it?"
        hint="The operator reads every report. The author is not told who sent it."
        multiline
        maxCharacters={MAX_TEXT}
      />
      {canMute && (
        <Button
          small
          variant="outline"
          icon="eye-off-outline"
          label="Hide this author for me"
          busy={muting.isLoading}
          onPress={hideAuthor}
        />
      )}
    </FormSheet>
  );
}

/** One sheet for a whole list: `flag` opens it on a review or a reply. */
export function useFlagSheet({ canMute = true } = {}) {
  const requireSignIn = useRequireSignIn();
  const [target, setTarget] = useState<Target>();
  return {
    flag: (id: string, piece: Piece) => requireSignIn(() => setTarget({ id, piece }))(),
    flagSheet: target && <FlagSheet {...target} canMute={canMute} onClose={() => setTarget(undefined)} />,
  };
}
