import { comparisonOf, type Cell } from '@pg-booking/shared/rules/comparison';
import { thumbnailOf } from '@pg-booking/shared/rules/photos';
import type { PgDetail } from '@pg-booking/shared/schemas/pgs';
import { useNavigation } from '@react-navigation/native';
import { Pressable, ScrollView, useWindowDimensions, View } from 'react-native';
import { Icon, Photo, Text } from '@/components/ui';
import { useOrigin } from '@/hooks/useSearch';

/** Holds ₹10,00,000 at the usual text size. With larger text the table scrolls sideways. */
const COLUMN_WIDTH = 104;

const COLUMNS = 'flex-row gap-1 px-4';

function CellView({ pgName, label, cell: { text, mark } }: { pgName: string; label: string; cell: Cell }) {
  const isBest = mark === 'best';
  return (
    <View
      accessible
      role="group"
      aria-label={`${pgName}, ${label}: ${text}${isBest ? ', the best of these' : ''}`}
      className="flex-1 items-start"
    >
      <View
        className={`max-w-full flex-row items-center gap-1 rounded-lg px-2 py-1 ${isBest ? 'bg-good-tint' : ''}`}
      >
        {mark === 'present' && <Icon name="checkmark-circle" size={16} tone="brand" />}
        <Text
          variant="small"
          weight={isBest ? 'semibold' : mark === 'lacking' ? 'regular' : 'medium'}
          tone={isBest ? 'good' : mark === 'lacking' ? 'muted' : 'ink'}
          className="min-w-0 shrink"
        >
          {text}
        </Text>
      </View>
    </View>
  );
}

export function CompareTable({ pgs }: { pgs: PgDetail[] }) {
  const navigation = useNavigation();
  const { fontScale } = useWindowDimensions();
  const groups = comparisonOf(pgs, useOrigin());

  return (
    <ScrollView
      horizontal
      contentContainerStyle={{ width: '100%', minWidth: pgs.length * COLUMN_WIDTH * fontScale }}
    >
      <ScrollView className="flex-1" contentContainerClassName="pb-8" stickyHeaderIndices={[1]}>
        <View className={COLUMNS}>
          {pgs.map(({ id, photoUrls: [photo] }) => (
            <View key={id} className="flex-1 px-1">
              <Photo url={photo && thumbnailOf(photo)} className="h-24 rounded-xl" />
            </View>
          ))}
        </View>
        <View>
          <View className={`${COLUMNS} border-b border-line bg-page`}>
            {pgs.map(({ id, name }) => (
              <Pressable
                key={id}
                role="button"
                aria-label={`Open ${name}`}
                onPress={() => navigation.navigate('PgDetail', { id })}
                className="min-h-11 flex-1 p-2 active:opacity-70"
              >
                <Text variant="small" weight="semibold" tone="brand" numberOfLines={2}>
                  {name}
                </Text>
              </Pressable>
            ))}
          </View>
        </View>
        {groups.map(({ title, rows }) => (
          <View key={title}>
            <Text variant="cardTitle" role="heading" className="px-6 pb-1 pt-5">
              {title}
            </Text>
            {rows.map(({ label, cells }, at) => (
              <View key={label} className={`py-2 ${at % 2 === 0 ? 'bg-panel' : ''}`}>
                <Text variant="caption" tone="muted" className="px-6 pb-0.5">
                  {label}
                </Text>
                <View className={COLUMNS}>
                  {cells.map((cell, column) => (
                    <CellView key={column} pgName={pgs[column]?.name ?? ''} label={label} cell={cell} />
                  ))}
                </View>
              </View>
            ))}
          </View>
        ))}
      </ScrollView>
    </ScrollView>
  );
}
