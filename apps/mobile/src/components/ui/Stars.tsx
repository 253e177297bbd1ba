import { plural } from '@pg-booking/shared/rules/text';
import { COLORS } from '@pg-booking/shared/theme';
import { Pressable, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';

const SCALE = [1, 2, 3, 4, 5];

export function Stars({ value, size = 16 }: { value: number; size?: number }) {
  const iconFor = (star: number) =>
    value >= star - 0.25 ? 'star' : value >= star - 0.75 ? 'star-half' : 'star-outline';
  return (
    <View accessible role="img" aria-label={`${value} out of 5 stars`} className="flex-row gap-0.5">
      {SCALE.map((star) => (
        <Icon key={star} name={iconFor(star)} size={size} color={COLORS.star.DEFAULT} />
      ))}
    </View>
  );
}

/** A PG's rating in one line, or "New" before its first review. */
export function Rating({ average, count }: { average: number | null; count: number }) {
  if (!count || !average)
    return (
      <Text variant="small" weight="medium" tone="brand">
        New
      </Text>
    );
  const shown = average.toFixed(1);
  return (
    <View
      accessible
      role="img"
      aria-label={`Rated ${shown} from ${plural(count, 'review')}`}
      className="flex-row items-center gap-1"
    >
      <Icon name="star" size={14} color={COLORS.star.DEFAULT} />
      <Text variant="small" weight="medium">
        {shown}
      </Text>
      <Text variant="small" tone="muted">
        ({count})
      </Text>
    </View>
  );
}

interface StarInputProps {
  label: string;
  value: number | null | undefined;
  onChange: (stars: number) => void;
  size?: number;
}

export function StarInput({ label, value, onChange, size = 40 }: StarInputProps) {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row">
      {SCALE.map((star) => (
        <Pressable
          key={star}
          role="radio"
          aria-label={`${label}: ${plural(star, 'star')}`}
          aria-checked={star === value}
          onPress={() => onChange(star)}
          className="min-h-11 min-w-11 items-center justify-center p-1.5 active:opacity-70"
        >
          <Icon name={star <= (value ?? 0) ? 'star' : 'star-outline'} size={size} color={COLORS.star.input} />
        </Pressable>
      ))}
    </View>
  );
}
