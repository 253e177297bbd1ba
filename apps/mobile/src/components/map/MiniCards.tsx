import { ScrollView, View } from 'react-native';
import { PgRow } from '@/components/pg/PgCard';
import { QueryView, Text } from '@/components/ui';
import { SHADOWS } from '@/constants/shadows';
import { useCriteria } from '@/hooks/useSearch';
import { usePgCardsQuery } from '@/store/searchApi';

/** The cards of a pressed pin: several when PGs share a building. */
export function MiniCards({ pgIds }: { pgIds: string[] }) {
  const cards = usePgCardsQuery({ query: { ...useCriteria(), ids: pgIds.join(','), limit: pgIds.length } });
  return (
    <View style={SHADOWS.raised} className="max-h-72 self-stretch rounded-2xl bg-page">
      <ScrollView contentContainerClassName="gap-4 p-3">
        <QueryView query={cards}>
          {({ items }) =>
            items.length > 0 ? (
              items.map((pg) => <PgRow key={pg.id} pg={pg} />)
            ) : (
              <Text tone="muted">This PG is no longer listed.</Text>
            )
          }
        </QueryView>
      </ScrollView>
    </View>
  );
}
