import { zodResolver } from '@hookform/resolvers/zod';
import { residentDetails } from '@pg-booking/shared/schemas/residents';
import { useForm } from 'react-hook-form';
import type { StaySheetProps } from '@/components/booking/stay/stayProps';
import { FormSheet } from '@/components/ui';
import { useCorrectResidentMutation } from '@/store/bedsApi';
import { optionalMobile, ResidentFields } from '../beds/ResidentFields';

const detailsForm = residentDetails.extend({ phone: optionalMobile });

export function ResidentSheet({ booking, onClose }: StaySheetProps) {
  const [correctResident] = useCorrectResidentMutation();
  const form = useForm({
    resolver: zodResolver(detailsForm),
    defaultValues: { name: booking.guestName, phone: booking.guestPhone ?? '' },
  });
  return (
    <FormSheet
      title="Name and number"
      submitLabel="Save details"
      form={form}
      onClose={onClose}
      save={async ({ body }) => {
        await correctResident({ params: { id: booking.id }, body }).unwrap();
        return 'Details saved';
      }}
    >
      <ResidentFields control={form.control} />
    </FormSheet>
  );
}
