import { useNavigation } from '@react-navigation/native';
import { Button } from '@/components/ui';
import { useSession } from '@/hooks/useSession';
import { useStayReviewQuery } from '@/store/reviewsApi';

/** Invites a review of a completed stay, or leads to the one already written. */
export function ReviewPrompt({ booking }: { booking: { id: string; status: string } }) {
  const navigation = useNavigation();
  const { isOwner } = useSession();
  const skip = isOwner || booking.status !== 'Completed';
  const { currentData: stay, isError } = useStayReviewQuery({ params: { id: booking.id } }, { skip });
  // After a failed check the button still shows: the form has the message and Retry.
  if (skip || stay?.problem || (!stay && !isError)) return null;
  const open = () => navigation.navigate('ReviewForm', { bookingId: booking.id });
  return stay?.review ? (
    <Button small variant="outline" icon="star" label="See my review" onPress={open} />
  ) : (
    <Button small icon="star-outline" label="Rate & Review" onPress={open} />
  );
}
