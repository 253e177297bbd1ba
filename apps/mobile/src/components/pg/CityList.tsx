import { cityName, PLACE_DATA_CREDIT } from '@pg-booking/shared/places/cities';
import { citiesMatching } from '@pg-booking/shared/rules/searchText';
import { plural } from '@pg-booking/shared/rules/text';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { SearchBox } from '@/components/search/SearchBox';
import { Chip, EmptyState, ListRow, Text } from '@/components/ui';
import { useChoices } from '@/hooks/useChoices';
import { useCitiesQuery } from '@/store/searchApi';

/** The names are bundled, so the list works before the counts arrive, and offline. */
export function CityList({ onPick, children }: { onPick: (cityId: string) => void; children?: ReactNode }) {
  const [text, setText] = useState('');
  const { recentCities } = useChoices();
  const counts = new Map(useCitiesQuery().data?.items.map(({ id, pgCount }) => [id, plural(pgCount, 'PG')]));
  const cities = citiesMatching(text);

  return (
    <View className="gap-3">
      <SearchBox
        label="Search cities"
        placeholder="Pune, Bangalore, मुंबई"
        value={text}
        onChangeText={setText}
      />
      {text === '' && children}
      {text === '' && recentCities.length > 0 && (
        <View className="flex-row flex-wrap gap-x-2">
          {recentCities.map((id) => (
            <Chip
              key={id}
              icon="time-outline"
              label={cityName(id)}
              accessibilityLabel={`Recent: ${cityName(id)}`}
              onPress={() => onPick(id)}
            />
          ))}
        </View>
      )}
      <View>
        {cities.map(({ id, name, state }) => (
          <ListRow
            key={id}
            title={name}
            subtitle={[state, counts.get(id)].filter(Boolean).join(' · ')}
            onPress={() => onPick(id)}
          />
        ))}
      </View>
      {cities.length === 0 && (
        <EmptyState
          icon="business-outline"
          title="We are not in that city yet"
          message="Check the spelling, or try the nearest big city."
        />
      )}
      <Text variant="caption" tone="muted">
        {PLACE_DATA_CREDIT}
      </Text>
    </View>
  );
}
