import { cityName } from '@pg-booking/shared/places/cities';
import { formatRupees } from '@pg-booking/shared/rules/money';
import { plural } from '@pg-booking/shared/rules/text';
import { GENDER_LABELS } from '@pg-booking/shared/schemas/kinds';
import type { PgPin, PgSummary } from '@pg-booking/shared/schemas/search';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { Pressable, View } from 'react-native';
import { Photo, Pill, Rating, Text } from '@/components/ui';
import { useDistanceTo } from '@/hooks/useSearch';
import { DistanceLine } from './DistanceLine';
import { SaveButton } from './SaveButton';
import { VerifiedMark } from './VerifiedMark';

const UNITS = { day: 'night', month: 'month' };

const placeOf = (pg: PgSummary) => `${pg.locality}, ${cityName(pg.city)}`;
const bedsOf = (pg: PgSummary) => `${plural(pg.bedsFree, 'bed')} free`;
export const priceOf = (pg: PgPin) => `from ${formatRupees(pg.lowestPrice)} a ${UNITS[pg.priceUnit]}`;

function useOpenPg(pg: PgSummary) {
  const navigation = useNavigation();
  const distance = useDistanceTo(pg);
  const rating = pg.ratingCount > 0 && `rated ${pg.ratingAvg}`;
  const facts = [pg.name, placeOf(pg), GENDER_LABELS[pg.gender], priceOf(pg), bedsOf(pg), rating, distance];
  return {
    role: 'button',
    'aria-label': [...facts, pg.isSample && 'sample'].filter(Boolean).join(', '),
    onPress: () => navigation.navigate('PgDetail', { id: pg.id }),
  } as const;
}

function PriceAndBeds({ pg, isLarge }: { pg: PgSummary; isLarge?: boolean }) {
  return (
    <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
      <Text variant="small" tone="muted">
        from{' '}
        <Text variant={isLarge ? 'cardTitle' : 'body'} weight="semibold" tone="brand">
          {formatRupees(pg.lowestPrice)}
        </Text>{' '}
        / {UNITS[pg.priceUnit]}
      </Text>
      <Text variant="small" weight="medium" tone={pg.bedsFree > 0 ? 'good' : 'danger'}>
        {bedsOf(pg)}
      </Text>
    </View>
  );
}

/** Memoised, since Explore draws itself again at every letter typed. */
export const PgCard = memo(function PgCard({ pg }: { pg: PgSummary }) {
  return (
    <View className="pb-2">
      <Pressable {...useOpenPg(pg)} className="gap-0.5 active:opacity-80">
        <Photo url={pg.thumbnailUrl} className="mb-2 h-48 rounded-2xl" />
        <View className="absolute left-3 right-16 top-3 flex-row flex-wrap gap-1.5">
          <Pill tone="brand" label={GENDER_LABELS[pg.gender]} />
          {pg.category === 'premium' && <Pill tone="caution" label="Premium" />}
          {pg.isSample && <Pill label="Sample" />}
        </View>
        <View className="flex-row flex-wrap items-start justify-between gap-x-3">
          <Text variant="cardTitle" numberOfLines={2} className="min-w-40 flex-1">
            {pg.name}
          </Text>
          <View className="pt-1">
            <Rating average={pg.ratingAvg} count={pg.ratingCount} />
          </View>
        </View>
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <Text variant="small" tone="muted" className="shrink">
            {placeOf(pg)}
          </Text>
          <DistanceLine point={pg} />
        </View>
        <PriceAndBeds isLarge pg={pg} />
      </Pressable>
      <View className="absolute left-3 top-36">
        <VerifiedMark pgId={pg.id} />
      </View>
      <View className="absolute right-2 top-2">
        <SaveButton pgId={pg.id} name={pg.name} />
      </View>
    </View>
  );
});

/** The small card, for the map and the shortlist. */
export function PgRow({ pg }: { pg: PgSummary }) {
  return (
    <View className="flex-row items-start">
      <Pressable {...useOpenPg(pg)} className="flex-1 flex-row gap-3 active:opacity-80">
        <Photo url={pg.thumbnailUrl} className="min-h-24 w-24 rounded-xl" />
        <View className="flex-1">
          <Text weight="semibold" numberOfLines={2} className="pr-9">
            {pg.name}
          </Text>
          <Text variant="small" tone="muted" numberOfLines={1} className="pr-9">
            {pg.isSample && 'Sample · '}
            {GENDER_LABELS[pg.gender]} · {pg.locality}
          </Text>
          <View className="flex-row flex-wrap items-center gap-x-3">
            <Rating average={pg.ratingAvg} count={pg.ratingCount} />
            <DistanceLine point={pg} />
          </View>
          <PriceAndBeds pg={pg} />
        </View>
      </Pressable>
      <View className="absolute -right-2 -top-2">
        <SaveButton pgId={pg.id} name={pg.name} />
      </View>
    </View>
  );
}
