import { zodResolver } from '@hookform/resolvers/zod';
import { MAX_TEXT } from '@pg-booking/shared/rules/text';
import { reasonBody } from '@pg-booking/shared/schemas/dues';
import { useForm } from 'react-hook-form';
import { FormField, FormSheet } from '@/components/ui';

interface WhySheetProps {
  title: string;
  submitLabel: string;
  hint: string;
  save: (body: { reason: string }) => Promise<string>;
  onClose: () => void;
}

export function WhySheet({ hint, save, ...sheet }: WhySheetProps) {
  const form = useForm({ resolver: zodResolver(reasonBody), defaultValues: { reason: '' } });
  return (
    <FormSheet {...sheet} form={form} save={({ body }) => save(body)}>
      <FormField
        control={form.control}
        name="reason"
        label="Reason"
        hint={hint}
        multiline
        maxCharacters={MAX_TEXT}
      />
    </FormSheet>
  );
}
