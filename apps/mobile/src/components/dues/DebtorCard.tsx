import { daysBetween, type Day } from '@pg-booking/shared/rules/dates';
import { payableNow } from '@pg-booking/shared/rules/dues';
import { formatRupees } from '@pg-booking/shared/rules/money';
import { roomsLabel } from '@pg-booking/shared/rules/stayText';
import { firstName, plural } from '@pg-booking/shared/rules/text';
import type { Debtor } from '@pg-booking/shared/schemas/dues';
import { useNavigation } from '@react-navigation/native';
import { Pressable, View } from 'react-native';
import { CallButton } from '@/components/common/CallButton';
import { Button, Card, IconButton, Pill, Text, toast } from '@/components/ui';
import { useIsOffline } from '@/hooks/useIsOffline';
import { shareMessage } from '@/services/shareMessage';

async function remind(debtor: Debtor) {
  const { name, pgName, upiId } = debtor;
  const howToPay = upiId ? ` You can pay by UPI to ${upiId}.` : '';
  const message = `Hello ${firstName(name)}, ${formatRupees(payableNow(debtor))} is due for your stay at ${pgName}.${howToPay} Please tell me if you have already paid.`;
  if ((await shareMessage(message)) === 'copied') toast.success('Reminder copied. Paste it into a message.');
}

export function DebtorCard({
  debtor,
  today,
  onRecord,
}: {
  debtor: Debtor;
  today: Day;
  onRecord: () => void;
}) {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const { id, name, rooms, pgName, phone, isSample, overdueSince, claimsWaiting } = debtor;
  const owes = payableNow(debtor) > 0;
  const amount = formatRupees(payableNow(debtor));
  const place = [roomsLabel(rooms), pgName].filter(Boolean).join(' · ');
  const openStay = () => navigation.navigate('RequestReview', { id });
  return (
    <Card className="gap-3">
      <Pressable
        role="button"
        aria-label={`${name}, ${amount}, ${place}`}
        onPress={openStay}
        className="min-h-11 active:opacity-70"
      >
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
          <Text weight="semibold" numberOfLines={2} className="shrink">
            {name}
          </Text>
          <Text variant="cardTitle">{amount}</Text>
        </View>
        <Text variant="small" tone="muted" numberOfLines={1}>
          {place}
        </Text>
      </Pressable>
      <View className="flex-row flex-wrap gap-2">
        {overdueSince ? (
          <Pill tone="danger" label={`${plural(daysBetween(overdueSince, today), 'day')} overdue`} />
        ) : (
          owes && <Pill tone="info" label="Due" />
        )}
        {claimsWaiting > 0 && <Pill tone="waiting" label="Says they paid" />}
      </View>
      <View className="flex-row items-center gap-2">
        {claimsWaiting > 0 ? (
          <Button
            small
            className="flex-1"
            label="Check payment"
            accessibilityLabel={`Check payment from ${name}`}
            onPress={openStay}
          />
        ) : (
          <Button
            small
            className="flex-1"
            label="Record payment"
            accessibilityLabel={`Record payment from ${name}`}
            disabled={isOffline}
            onPress={onRecord}
          />
        )}
        {owes && (
          <IconButton icon="share-social-outline" label={`Remind ${name}`} onPress={() => remind(debtor)} />
        )}
        {phone ? <CallButton compact phone={phone} label={`Call ${name}`} isSample={isSample} /> : null}
      </View>
    </Card>
  );
}
