import { zodResolver } from '@hookform/resolvers/zod';
import { MAX_TEXT } from '@pg-booking/shared/rules/text';
import { REPORT_LABELS, reportBody, reportKind } from '@pg-booking/shared/schemas/verification';
import { useForm } from 'react-hook-form';
import { Button, FormChips, FormError, FormField, Sheet, toast } from '@/components/ui';
import { useIdempotencyKey } from '@/hooks/useIdempotencyKey';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useReportPgMutation } from '@/store/verificationApi';
import { showServerError } from '@/utils/showServerError';

const KINDS = reportKind.options.map((value) => ({ value, label: REPORT_LABELS[value] }));

export function ReportSheet({ pgId, open, onClose }: { pgId: string; open: boolean; onClose: () => void }) {
  const form = useForm({ resolver: zodResolver(reportBody), defaultValues: { text: '' } });
  const [reportPg, { isLoading }] = useReportPgMutation();
  const { idempotencyKey, renewKey } = useIdempotencyKey();
  const isOffline = useIsOffline();

  const send = form.handleSubmit(async (body) => {
    try {
      await reportPg({ params: { id: pgId }, body, idempotencyKey }).unwrap();
      renewKey();
      form.reset();
      onClose();
      toast.success('Thank you. Our team will look into it.');
    } catch (error) {
      showServerError(form, error);
    }
  });

  return (
    <Sheet
      open={open}
      onClose={onClose}
      title="Report this PG"
      footer={<Button label="Send report" busy={isLoading} disabled={isOffline} onPress={send} />}
    >
      <FormChips control={form.control} name="kind" label="What went wrong?" options={KINDS} />
      <FormField
        control={form.control}
        name="text"
        label="Details (optional)"
        hint="The owner is not told who reported."
        multiline
        maxCharacters={MAX_TEXT}
      />
      <FormError control={form.control} />
    </Sheet>
  );
}
