import { statusLabel } from '@pg-booking/shared/rules/status';
import { guestLabel, stayDates } from '@pg-booking/shared/rules/stayText';
import type { BookingSummary } from '@pg-booking/shared/schemas/bookings';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Avatar, Card, Photo, Text } from '@/components/ui';
import { useSession } from '@/hooks/useSession';
import { StatusPill } from './StatusPill';
import { amountOf, bedsLine, nextStepOf } from './stayLines';

/** A seeker knows a stay by its PG, and an owner by its guest. */
export function StayCard({ booking }: { booking: BookingSummary }) {
  const navigation = useNavigation();
  const { isOwner } = useSession();
  const { id, pg } = booking;
  const title = isOwner ? guestLabel(booking) : pg.name;
  const amount = amountOf(booking);
  return (
    <Card
      label={[
        title,
        statusLabel(booking),
        stayDates(booking),
        bedsLine(booking),
        nextStepOf(booking),
        amount.text,
      ].join(', ')}
      onPress={() => navigation.navigate(isOwner ? 'RequestReview' : 'BookingDetail', { id })}
      className="gap-3"
    >
      <View className="flex-row gap-3">
        {isOwner ? (
          <Avatar name={title} size={48} />
        ) : (
          <Photo url={pg.photoUrl} className="min-h-24 w-20 rounded-xl" />
        )}
        <View className="flex-1 gap-0.5">
          <Text weight="semibold" numberOfLines={2}>
            {title}
          </Text>
          {isOwner && (
            <Text variant="small" tone="muted" numberOfLines={1}>
              {pg.name}
            </Text>
          )}
          <Text variant="small">{stayDates(booking)}</Text>
          <Text variant="small" tone="muted" className="pb-1">
            {bedsLine(booking)}
          </Text>
          <StatusPill booking={booking} />
        </View>
      </View>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 border-t border-well pt-3">
        <Text variant="caption" tone="muted" numberOfLines={2} className="shrink">
          {nextStepOf(booking)}
        </Text>
        <Text variant="small" weight="semibold" tone={amount.tone} className="shrink">
          {amount.text}
        </Text>
      </View>
    </Card>
  );
}
