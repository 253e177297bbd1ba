import { formatMonth } from '@pg-booking/shared/rules/dates';
import { formatRupees } from '@pg-booking/shared/rules/money';
import type { MonthFigures, WhoOwes } from '@pg-booking/shared/schemas/dues';
import { View } from 'react-native';
import { Card, Text, ValueRow } from '@/components/ui';

const CHART_HEIGHT = 56;
const EXPECTED = 'border border-line-field bg-well';
const COLLECTED = 'bg-brand-fill';

const Key = ({ label, look }: { label: string; look: string }) => (
  <View className="flex-row items-center gap-1.5">
    <View className={`h-3 w-3 rounded-sm ${look}`} />
    <Text variant="caption" tone="muted">
      {label}
    </Text>
  </View>
);

function Bars({
  figures: { month, expected, collected },
  tallest,
}: {
  figures: MonthFigures;
  tallest: number;
}) {
  const heightOf = (amount: number) => ({ height: Math.max(2, (amount / tallest) * CHART_HEIGHT) });
  return (
    <View
      accessible
      role="img"
      aria-label={`${formatMonth(month)}: ${formatRupees(collected)} collected of ${formatRupees(expected)} expected`}
      className="flex-1 items-center gap-1"
    >
      <View className="flex-row items-end gap-0.5" style={{ height: CHART_HEIGHT }}>
        <View className={`w-3 rounded-t ${EXPECTED}`} style={heightOf(expected)} />
        <View className={`w-3 rounded-t ${COLLECTED}`} style={heightOf(collected)} />
      </View>
      <Text variant="caption" tone="muted" maxFontSizeMultiplier={1.4}>
        {formatMonth(month, 'MMM')}
      </Text>
    </View>
  );
}

export function CollectionsCard({ totals: { months, outstanding, dueNow } }: { totals: WhoOwes }) {
  const current = months.at(-1);
  if (!current) return null;
  const tallest = Math.max(1, ...months.flatMap(({ expected, collected }) => [expected, collected]));
  const name = formatMonth(current.month, 'MMMM');
  return (
    <Card className="gap-2">
      <View>
        <Text variant="small" tone="muted">
          Outstanding
        </Text>
        <Text variant="title" role="none">
          {formatRupees(outstanding)}
        </Text>
      </View>
      {dueNow > 0 && <ValueRow label="Also due now" value={formatRupees(dueNow)} />}
      <ValueRow label={`Expected in ${name}`} value={formatRupees(current.expected)} />
      <ValueRow label={`Collected in ${name}`} value={formatRupees(current.collected)} />
      <View className="mt-2 flex-row">
        {months.map((figures) => (
          <Bars key={figures.month} figures={figures} tallest={tallest} />
        ))}
      </View>
      <View aria-hidden className="flex-row flex-wrap justify-center gap-x-4">
        <Key label="Expected" look={EXPECTED} />
        <Key label="Collected" look={COLLECTED} />
      </View>
    </Card>
  );
}
