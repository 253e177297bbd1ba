import { cityName } from '@pg-booking/shared/places/cities';
import type { Suggestion } from '@pg-booking/shared/schemas/search';
import { useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { Keyboard, Pressable, View } from 'react-native';
import { NotificationBell } from '@/components/common/NotificationBell';
import { PgCard } from '@/components/pg/PgCard';
import { CardPlaceholders } from '@/components/pg/Placeholders';
import { CityOverview } from '@/components/search/CityOverview';
import { CityPrompt } from '@/components/search/CityPrompt';
import { FilterChips } from '@/components/search/FilterChips';
import { OrderButton } from '@/components/search/OrderButton';
import { SearchBox } from '@/components/search/SearchBox';
import { Suggestions } from '@/components/search/Suggestions';
import { BAR_TEXT_SCALE, EmptyState, Icon, IconButton, PagedList, Screen, Text } from '@/components/ui';
import { useChoices } from '@/hooks/useChoices';
import { useSavedResults } from '@/hooks/useSavedResults';
import { useCriteria, useFollowPosition, useOrderQuery } from '@/hooks/useSearch';
import { useAppDispatch, useAppSelector } from '@/store';
import { chooseCity } from '@/store/choices';
import { exploreChanged, selectExplore } from '@/store/explore';
import { appliedFilters, NO_FILTERS } from '@/store/filters';
import { useSearchPgsInfiniteQuery } from '@/store/searchApi';

function ExploreHeader() {
  const navigation = useNavigation();
  const { city, savedPgIds } = useChoices();
  const place = city ? cityName(city) : 'All cities';
  return (
    <View className="flex-row items-center gap-2">
      <View className="flex-1">
        <Text variant="small" tone="muted" maxFontSizeMultiplier={BAR_TEXT_SCALE}>
          Find a PG in
        </Text>
        <Pressable
          role="button"
          aria-label={`Change city: ${place}`}
          onPress={() => navigation.navigate('CityPicker')}
          className="min-h-11 flex-row items-center gap-1 active:opacity-70"
        >
          <Text variant="title" numberOfLines={1} className="shrink">
            {place}
          </Text>
          <Icon name="chevron-down" tone="brand" />
        </Pressable>
      </View>
      <IconButton
        icon="heart-outline"
        label="Shortlist"
        badge={savedPgIds.length}
        onPress={() => navigation.navigate('Shortlist')}
      />
      <NotificationBell />
    </View>
  );
}

export function ExploreScreen() {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { text, filters } = useAppSelector(selectExplore);
  const { city, isRestored } = useChoices();
  const [isTyping, setTyping] = useState(false);
  const criteria = useCriteria();
  const query = { ...criteria, ...useOrderQuery(), city };
  const search = isRestored ? { query } : undefined;
  const results = useSearchPgsInfiniteQuery(search ?? skipToken);
  const savedResults = useSavedResults(search);
  const isNarrowed = criteria.q !== undefined || appliedFilters(filters).length > 0;
  const isEmpty = results.currentData?.pages[0]?.items.length === 0;
  useFollowPosition();

  function type(typed: string) {
    setTyping(true);
    dispatch(exploreChanged({ text: typed }));
  }

  function searchFor(chosen: string) {
    Keyboard.dismiss();
    setTyping(false);
    dispatch(exploreChanged({ text: chosen }));
  }

  function follow({ kind, label, city: itsCity, pgId }: Suggestion) {
    if (pgId) return navigation.navigate('PgDetail', { id: pgId });
    dispatch(chooseCity(itsCity));
    searchFor(kind === 'city' ? '' : label);
  }

  const widen = isNarrowed
    ? {
        label: 'Clear search and filters',
        onPress: () => dispatch(exploreChanged({ text: '', filters: NO_FILTERS })),
      }
    : { label: 'Try another city', onPress: () => navigation.navigate('CityPicker') };

  return (
    <Screen tab bare scroll={false}>
      <View className="gap-2 px-6 pb-1 pt-4">
        <ExploreHeader />
        <View className="flex-row items-center gap-2">
          <View className="flex-1">
            <SearchBox
              label="Search"
              placeholder="City, locality or PG"
              value={text}
              onChangeText={type}
              onSubmitEditing={() => searchFor(text)}
            />
          </View>
          <IconButton icon="map-outline" label="Map" onPress={() => navigation.navigate('Map')} />
        </View>
        <FilterChips />
      </View>
      <PagedList
        // A new search starts at the top.
        key={JSON.stringify(query)}
        query={results}
        savedItems={savedResults}
        renderItem={(pg) => <PgCard pg={pg} />}
        header={
          <>
            <Suggestions q={criteria.q} city={city} isTyping={isTyping} onPick={follow} />
            {city && !isNarrowed && <CityOverview city={city} onLocality={searchFor} />}
            {isRestored && !city && !isNarrowed && <CityPrompt />}
            {!isEmpty && (
              <View className="-my-3 flex-row flex-wrap items-center justify-between gap-x-3">
                <Text variant="section">{isNarrowed ? 'Results' : 'All PGs'}</Text>
                <OrderButton />
              </View>
            )}
          </>
        }
        placeholder={<CardPlaceholders />}
        empty={<EmptyState icon="search-outline" title="No PGs match; widen filters" action={widen} />}
      />
    </Screen>
  );
}
