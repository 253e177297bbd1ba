import { comparisonOf, type Cell } from '@pg-booking/shared/rules/comparison';
import { thumbnailOf } from '@pg-booking/shared/rules/photos';
import type { PgDetail } from '@pg-booking/shared/schemas/pgs';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { Icon, Photo, Text } from '@/components/ui';
import { useOrigin } from '@/hooks/useSearch';

const WIDEST_AMOUNT = '₹20,00,000';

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

/** An unseen row of the widest amounts at the phone's text size. No amount wraps in a table this wide. */
function Ruler({ columns, onWidth }: { columns: number; onWidth: (width: number) => void }) {
  return (
    <ScrollView horizontal aria-hidden scrollEnabled={false} className="absolute h-0 opacity-0">
      <View
        className={COLUMNS}
        onLayout={({ nativeEvent }) => onWidth(Math.ceil(nativeEvent.layout.width) + 1)}
      >
        {Array.from({ length: columns }, (_, column) => (
          <Text key={column} variant="small" weight="semibold" className="px-2">
            {WIDEST_AMOUNT}
          </Text>
        ))}
      </View>
    </ScrollView>
  );
}

export function CompareTable({ pgs }: { pgs: PgDetail[] }) {
  const navigation = useNavigation();
  const [minWidth, setMinWidth] = useState(0);
  const groups = comparisonOf(pgs, useOrigin());

  return (
    <ScrollView horizontal contentContainerStyle={{ width: '100%', minWidth }}>
      <Ruler columns={pgs.length} onWidth={setMinWidth} />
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
