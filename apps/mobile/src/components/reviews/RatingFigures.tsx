import { PART_LABELS } from '@pg-booking/shared/rules/ratings';
import { plural } from '@pg-booking/shared/rules/text';
import type { RatingSummary } from '@pg-booking/shared/schemas/reviews';
import { View } from 'react-native';
import { Panel, Progress, Stars, Text, ValueRow } from '@/components/ui';

export function RatingFigures({ summary }: { summary: RatingSummary }) {
  const { ratingAvg, ratingCount, bars, parts, deposit } = summary;
  return (
    <View className="gap-4">
      <View className="flex-row items-center gap-6">
        <View className="items-center gap-1">
          <Text variant="title" role={undefined}>
            {ratingAvg.toFixed(1)}
          </Text>
          <Stars value={ratingAvg} />
          <Text variant="small" tone="muted">
            {plural(ratingCount, 'review')}
          </Text>
        </View>
        <View className="flex-1 gap-1">
          {bars.map(({ stars, count }) => (
            <View key={stars} className="flex-row items-center gap-2">
              <Text variant="caption" className="min-w-3">
                {stars}
              </Text>
              <View className="flex-1">
                <Progress
                  label={`${plural(stars, 'star')}: ${plural(count, 'review')}`}
                  value={count}
                  max={ratingCount}
                />
              </View>
              <Text variant="caption" tone="muted" className="min-w-7 text-right">
                {count}
              </Text>
            </View>
          ))}
        </View>
      </View>
      {(parts.length > 0 || deposit) && (
        <Panel>
          {parts.map(({ part, average }) => (
            <ValueRow key={part} label={PART_LABELS[part]} value={`${average.toFixed(1)} / 5`} />
          ))}
          {deposit && (
            <ValueRow label="Deposit returned" value={`${deposit.returned} of ${deposit.answers} say yes`} />
          )}
        </Panel>
      )}
    </View>
  );
}
