import { formatDay, type Day } from '@pg-booking/shared/rules/dates';
import { didNotStay } from '@pg-booking/shared/rules/status';
import type { BookingDetail } from '@pg-booking/shared/schemas/bookings';
import { View } from 'react-native';
import { Icon, Pill, Text } from '@/components/ui';
import { StatusPill } from './StatusPill';

function DateColumn({ label, day }: { label: string; day: Day | null }) {
  return (
    <View className="grow">
      <Text variant="caption" tone="muted">
        {label}
      </Text>
      <Text weight="semibold">{day ? formatDay(day) : 'No end date'}</Text>
      {day && (
        <Text variant="caption" tone="muted">
          {formatDay(day, 'dddd')}
        </Text>
      )}
    </View>
  );
}

interface StayHeadingProps {
  booking: BookingDetail;
  title: string;
  subtitle: string;
}

export function StayHeading({ booking, title, subtitle }: StayHeadingProps) {
  const isDay = booking.type === 'day';
  return (
    <View className="gap-4">
      <View className="gap-1">
        <View className="flex-row flex-wrap gap-2 pb-1">
          <StatusPill booking={booking} />
          {booking.pg.isSample && <Pill label="Sample" />}
        </View>
        <Text variant="heading" role="heading">
          {title}
        </Text>
        <Text variant="small" tone="muted">
          {subtitle}
        </Text>
      </View>
      <View className="flex-row flex-wrap gap-x-4 gap-y-2 rounded-2xl border border-line p-4">
        <DateColumn label={isDay ? 'Check-in' : 'Move-in'} day={booking.checkIn} />
        {!didNotStay(booking) && (
          <>
            <View className="justify-center">
              <Icon name="arrow-forward" size={16} tone="muted" />
            </View>
            <DateColumn label={isDay ? 'Check-out' : 'Move-out'} day={booking.checkOut} />
          </>
        )}
      </View>
    </View>
  );
}
