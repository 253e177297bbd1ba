import { zodResolver } from '@hookform/resolvers/zod';
import { receiptDetails } from '@pg-booking/shared/schemas/dues';
import { useForm } from 'react-hook-form';
import { FormField, FormSheet } from '@/components/ui';
import { useSaveReceiptDetailsMutation } from '@/store/duesApi';

export function PanSheet({ pan, onClose }: { pan: string; onClose: () => void }) {
  const [saveDetails] = useSaveReceiptDetailsMutation();
  const form = useForm({ resolver: zodResolver(receiptDetails), defaultValues: { pan } });
  return (
    <FormSheet
      title="PAN on your receipts"
      submitLabel="Save PAN"
      form={form}
      onClose={onClose}
      save={async ({ body }) => ((await saveDetails({ body }).unwrap()).pan ? 'PAN saved' : 'PAN removed')}
    >
      <FormField
        control={form.control}
        name="pan"
        label="PAN"
        autoCapitalize="characters"
        autoCorrect={false}
        hint="Residents need it to claim more than ₹1,00,000 of rent a year. It shows on all your receipts."
      />
    </FormSheet>
  );
}
