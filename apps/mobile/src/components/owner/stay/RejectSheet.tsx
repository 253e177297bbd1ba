import { zodResolver } from '@hookform/resolvers/zod';
import { MAX_TEXT } from '@pg-booking/shared/rules/text';
import { rejection } from '@pg-booking/shared/schemas/bookings';
import { useForm } from 'react-hook-form';
import type { StaySheetProps } from '@/components/booking/stay/NoticeSheet';
import { Button, FormError, FormField, Sheet, toast } from '@/components/ui';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useRejectBookingMutation } from '@/store/bookingsApi';
import { submitTo } from '@/utils/submitTo';

export function RejectSheet({ booking: { id }, open, onClose }: StaySheetProps) {
  const form = useForm({ resolver: zodResolver(rejection), defaultValues: { reason: '' } });
  const [reject, { isLoading }] = useRejectBookingMutation();
  const isOffline = useIsOffline();

  const save = submitTo(form, async (body) => {
    await reject({ params: { id }, body }).unwrap();
    toast.success('Request rejected');
    onClose();
  });

  const footer = (
    <>
      <FormError control={form.control} />
      <Button variant="danger" label="Reject request" busy={isLoading} disabled={isOffline} onPress={save} />
    </>
  );

  return (
    <Sheet open={open} onClose={onClose} title="Reject this request" footer={footer}>
      <FormField
        control={form.control}
        name="reason"
        label="Reason"
        hint="The seeker will read this."
        multiline
        maxCharacters={MAX_TEXT}
      />
    </Sheet>
  );
}
