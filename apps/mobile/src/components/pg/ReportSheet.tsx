import { zodResolver } from '@hookform/resolvers/zod';
import { MAX_TEXT } from '@pg-booking/shared/rules/text';
import { REPORT_LABELS, reportBody, reportKind } from '@pg-booking/shared/schemas/verification';
import { useForm } from 'react-hook-form';
import { FormChips, FormField, FormSheet } from '@/components/ui';
import { useReportPgMutation } from '@/store/verificationApi';

const KINDS = reportKind.options.map((value) => ({ value, label: REPORT_LABELS[value] }));

export function ReportSheet({ pgId, onClose }: { pgId: string; onClose: () => void }) {
  const form = useForm({ resolver: zodResolver(reportBody), defaultValues: { text: '' } });
  const [reportPg] = useReportPgMutation();
  return (
    <FormSheet
      form={form}
      title="Report this PG"
      submitLabel="Send report"
      save={async (request) => {
        await reportPg({ params: { id: pgId }, ...request }).unwrap();
        return 'Thank you. Our team will look into it.';
      }}
      onClose={onClose}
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
    </FormSheet>
  );
}
