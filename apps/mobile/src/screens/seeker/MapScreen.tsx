import { messageOf } from '@pg-booking/client';
import { cityById } from '@pg-booking/shared/places/cities';
import { plural } from '@pg-booking/shared/rules/text';
import { MAX_SAVED_PGS } from '@pg-booking/shared/schemas/search';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { clustersIn, type Cluster } from '@/components/map/clusters';
import { MapSurface } from '@/components/map/MapSurface';
import { clusterMarker, placeMarker, priceMarker, youMarker } from '@/components/map/markers';
import { MiniCards } from '@/components/map/MiniCards';
import { areaAround, focusOn, INDIA, middleOf, SPANS, type Focus } from '@/components/map/surface';
import { usePlaceNames } from '@/components/map/usePlaceNames';
import { FilterChips } from '@/components/search/FilterChips';
import { Button, Chip, Screen } from '@/components/ui';
import { useChoices } from '@/hooks/useChoices';
import { useAskPosition, useCriteria } from '@/hooks/useSearch';
import { useAppDispatch, useAppSelector } from '@/store';
import { exploreChanged, selectExplore } from '@/store/explore';
import { useMapPinsQuery } from '@/store/searchApi';

const CLUSTER_ZOOM = 3;

function summaryOf({ items, hasMore }: { items: unknown[]; hasMore: boolean }) {
  if (hasMore) return `Showing ${items.length} PGs; zoom in for the rest`;
  return items.length > 0
    ? `${plural(items.length, 'PG')} in this area`
    : 'No PGs here; zoom out or widen filters';
}

function ResultsMap({ start }: { start: Focus }) {
  const dispatch = useAppDispatch();
  const askPosition = useAskPosition();
  const { order, whereabouts } = useAppSelector(selectExplore);
  const criteria = useCriteria();
  const [focus, setFocus] = useState(start);
  const [area, setArea] = useState(() => areaAround(start));
  const [pressedIds, setPressedIds] = useState<string[]>([]);
  const { data, error, refetch } = useMapPinsQuery({ query: { ...criteria, ...area } });
  const clusters = useMemo(() => clustersIn(data?.items ?? [], area), [data, area]);
  const placeNames = usePlaceNames(middleOf(area));
  const selectedIds = pressedIds.filter((id) => data?.items.some((pg) => pg.id === id));

  function open(cluster: Cluster) {
    const span = area.east - area.west;
    if (cluster.pgs.length > 1 && span > SPANS.street) setFocus(focusOn(cluster, span / CLUSTER_ZOOM));
    else setPressedIds(cluster.pgs.slice(0, MAX_SAVED_PGS).map(({ id }) => id));
  }

  async function goNearMe() {
    const point = await askPosition();
    if (point) setFocus(focusOn(point, SPANS.neighbourhood));
  }

  const markers = [
    ...(whereabouts.point ? [youMarker(whereabouts.point)] : []),
    ...(order.by === 'pin' ? [placeMarker(order.point, 'Your pin')] : []),
    ...clusters.map((cluster) => {
      const [pg] = cluster.pgs;
      return pg && cluster.pgs.length === 1
        ? priceMarker(pg, selectedIds.includes(pg.id), () => open(cluster))
        : clusterMarker(cluster, cluster.pgs.length, () => open(cluster));
    }),
  ];
  const places = [
    ...placeNames,
    ...(data?.items ?? []).map(({ locality, lat, lng }) => ({ name: locality, lat, lng })),
  ];

  return (
    <Screen
      title="Map"
      subtitle={error ? messageOf(error) : data ? summaryOf(data) : 'Loading…'}
      right={error ? <Button small label="Retry" onPress={refetch} /> : undefined}
      scroll={false}
    >
      <View className="px-6 pb-2">
        <FilterChips>
          {criteria.q && (
            <Chip
              applied
              label={criteria.q}
              accessibilityLabel={`Remove search ${criteria.q}`}
              onPress={() => dispatch(exploreChanged({ text: '' }))}
            />
          )}
        </FilterChips>
      </View>
      <View className="flex-1">
        <MapSurface
          focus={focus}
          markers={markers}
          places={places}
          onMove={setArea}
          onPress={() => setPressedIds([])}
        />
        <View pointerEvents="box-none" className="absolute inset-x-4 bottom-8 items-end gap-3">
          <Button small variant="ink" icon="locate-outline" label="Near me" onPress={goNearMe} />
          {selectedIds.length > 0 && <MiniCards pgIds={selectedIds} />}
        </View>
      </View>
    </Screen>
  );
}

export function MapScreen() {
  const { city = '', isRestored } = useChoices();
  const { order, whereabouts } = useAppSelector(selectExplore);
  if (!isRestored) return null;
  const centre = cityById(city) ?? whereabouts.point;
  if (order.by === 'pin') return <ResultsMap start={focusOn(order.point, SPANS.neighbourhood)} />;
  return <ResultsMap start={centre ? focusOn(centre, SPANS.city) : INDIA} />;
}
