import { cityName } from '@pg-booking/shared/places/cities';
import type { Suggestion } from '@pg-booking/shared/schemas/search';
import { skipToken } from '@reduxjs/toolkit/query';
import { View } from 'react-native';
import { ListRow } from '@/components/ui';
import { useSuggestionsQuery } from '@/store/searchApi';

const MOST_SHOWN = 4;
const ICONS = { city: 'business-outline', locality: 'location-outline', pg: 'bed-outline' } as const;

const describe = ({ kind, city }: Suggestion) =>
  kind === 'city' ? 'Switch to this city' : `${kind === 'pg' ? 'PG' : 'Locality'} in ${cityName(city)}`;

interface SuggestionsProps {
  q?: string;
  city?: string;
  /** Once the search is sent, only another city or a near spelling is still offered. */
  isTyping: boolean;
  onPick: (suggestion: Suggestion) => void;
}

export function Suggestions({ q, city, isTyping, onPick }: SuggestionsProps) {
  const { currentData } = useSuggestionsQuery(q ? { query: { q, city } } : skipToken);
  if (!currentData) return null;
  const { items, nearSpelling } = currentData;
  const shown = items.filter(({ kind }) => isTyping || kind === 'city').slice(0, MOST_SHOWN);
  if (shown.length === 0 && !nearSpelling) return null;
  return (
    <View className="border-b border-line pb-2">
      {shown.map((item) => (
        <ListRow
          key={item.pgId ?? `${item.kind} ${item.city} ${item.label}`}
          icon={ICONS[item.kind]}
          title={item.label}
          subtitle={describe(item)}
          onPress={() => onPick(item)}
        />
      ))}
      {nearSpelling && (
        <ListRow
          icon="search-outline"
          title={`Did you mean ${nearSpelling.label}?`}
          subtitle={describe(nearSpelling)}
          onPress={() => onPick(nearSpelling)}
        />
      )}
    </View>
  );
}
