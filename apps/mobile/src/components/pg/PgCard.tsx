import { cityName } from '@pg-booking/shared/places/cities';
import { formatRupees } from '@pg-booking/shared/rules/money';
import { RATE_UNITS } from '@pg-booking/shared/rules/pgText';
import { plural } from '@pg-booking/shared/rules/text';
import { GENDER_LABELS } from '@pg-booking/shared/schemas/kinds';
import type { PgSummary } from '@pg-booking/shared/schemas/search';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Photo, Pill, Rating, Text } from '@/components/ui';
import { DistanceLine } from './DistanceLine';
import { SaveButton } from './SaveButton';
import { VerifiedMark } from './VerifiedMark';

/** A screen reader says its contents in order, so the PG's name comes first among them. */
function OpensPg({ id, className, children }: { id: string; className: string; children: ReactNode }) {
  const navigation = useNavigation();
  return (
    <Pressable
      role="button"
      testID="pg-card"
      onPress={() => navigation.navigate('PgDetail', { id })}
      className={`active:opacity-80 ${className}`}
    >
      {children}
    </Pressable>
  );
}

function PriceAndBeds({ pg, isLarge }: { pg: PgSummary; isLarge?: boolean }) {
  return (
    <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
      <Text variant="small" tone="muted" className="max-w-full">
        from{' '}
        <Text variant={isLarge ? 'cardTitle' : 'body'} weight="semibold" tone="brand">
          {formatRupees(pg.lowestPrice)}
        </Text>{' '}
        {RATE_UNITS[pg.priceUnit]}
      </Text>
      <Text variant="small" weight="medium" tone={pg.bedsFree > 0 ? 'good' : 'danger'}>
        {plural(pg.bedsFree, 'bed')} free
      </Text>
    </View>
  );
}

/** Memoised, since Explore draws itself again at every letter typed. */
export const PgCard = memo(function PgCard({ pg }: { pg: PgSummary }) {
  return (
    <View className="pb-2">
      <OpensPg id={pg.id} className="gap-0.5">
        <Photo url={pg.thumbnailUrl} className="mb-2 h-48 rounded-2xl" />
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
            {pg.locality}, {cityName(pg.city)}
          </Text>
          <DistanceLine point={pg} />
        </View>
        <PriceAndBeds isLarge pg={pg} />
        <View className="absolute left-3 right-16 top-3 flex-row flex-wrap gap-1.5">
          <Pill tone="brand" label={GENDER_LABELS[pg.gender]} />
          {pg.category === 'premium' && <Pill tone="caution" label="Premium" />}
          {pg.isSample && <Pill label="Sample" />}
        </View>
      </OpensPg>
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
    <View>
      <OpensPg id={pg.id} className="gap-2">
        <View className="flex-row gap-3">
          <Photo url={pg.thumbnailUrl} className="h-20 w-20 rounded-xl" />
          <View className="flex-1 gap-0.5">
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
          </View>
        </View>
        <PriceAndBeds pg={pg} />
      </OpensPg>
      <View className="absolute -right-2 -top-2">
        <SaveButton pgId={pg.id} name={pg.name} />
      </View>
    </View>
  );
}
