import { formatDay } from '@pg-booking/shared/rules/dates';
import { formatRupees } from '@pg-booking/shared/rules/money';
import type { StayOffer } from '@pg-booking/shared/schemas/residents';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Button, Card, Text, toast, useConfirm } from '@/components/ui';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';
import { useAcceptStayOfferMutation, useDeclineStayOfferMutation, useStayOffersQuery } from '@/store/bedsApi';

function OfferCard({ offer }: { offer: StayOffer }) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isOffline = useIsOffline();
  const [acceptOffer, accepting] = useAcceptStayOfferMutation();
  const [declineOffer, declining] = useDeclineStayOfferMutation();
  const call = { params: { id: offer.id }, body: {} };

  const accept = () =>
    acceptOffer(call)
      .unwrap()
      .then(() => navigation.navigate('BookingDetail', call.params), toast.error);

  async function decline() {
    const message = 'Your number is taken off this stay, and the owner is told.';
    if (await confirm({ title: 'Not your stay?', message, confirmLabel: 'Remove my number' }))
      await declineOffer(call).unwrap().catch(toast.error);
  }

  return (
    <Card className="gap-2">
      <Text variant="cardTitle">Do you live at {offer.pgName}?</Text>
      <Text variant="small" tone="muted">
        The owner lists you in {offer.locality} from {formatDay(offer.checkIn)}, at {formatRupees(offer.rate)}{' '}
        a month. Accept to see your room and dues.
      </Text>
      <View className="flex-row flex-wrap gap-3 pt-1">
        <Button
          small
          variant="outline"
          label="Not me"
          busy={declining.isLoading}
          disabled={isOffline}
          onPress={decline}
          className="grow"
        />
        <Button
          small
          label="Accept stay"
          busy={accepting.isLoading}
          disabled={isOffline}
          onPress={accept}
          className="grow"
        />
      </View>
    </Card>
  );
}

/** Stays that an owner entered with this seeker's phone. Shows nothing when there are none. */
export function StayOffers() {
  const query = useStayOffersQuery();
  useRefetchOnFocus(query);
  return query.data?.items.map((offer) => <OfferCard key={offer.id} offer={offer} />) ?? null;
}
