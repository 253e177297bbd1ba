import { cityName } from '@pg-booking/shared/places/cities';
import { CATEGORY_LABELS, GENDER_LABELS } from '@pg-booking/shared/schemas/kinds';
import type { PgDetail } from '@pg-booking/shared/schemas/pgs';
import { useDeferredValue, type ReactNode } from 'react';
import { View } from 'react-native';
import { DistanceLine } from '@/components/pg/DistanceLine';
import { OwnerRow } from '@/components/pg/OwnerRow';
import { PinPreview } from '@/components/pg/PinPreview';
import { Pill, Rating, Section, Text } from '@/components/ui';
import { Amenities } from './Amenities';
import { Contact } from './Contact';
import { Gallery } from './Gallery';
import { Highlights } from './Highlights';
import { HouseRules, MonthlyStayTerms } from './HouseRules';
import { SharingTypes } from './SharingTypes';
import { WeeklyMenu } from './WeeklyMenu';

function Heading({ pg }: { pg: PgDetail }) {
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap gap-2">
        <Pill tone="brand" label={GENDER_LABELS[pg.gender]} />
        <Pill tone={pg.category === 'premium' ? 'caution' : 'quiet'} label={CATEGORY_LABELS[pg.category]} />
        {pg.isSample && <Pill label="Sample" />}
      </View>
      <Text variant="heading" role="heading">
        {pg.name}
      </Text>
      <View className="flex-row flex-wrap items-center gap-x-4 gap-y-1">
        <Rating average={pg.ratingAvg} count={pg.ratingCount} />
        <Text variant="small" tone="muted" className="shrink">{`${pg.locality}, ${cityName(pg.city)}`}</Text>
        <DistanceLine point={pg} />
      </View>
    </View>
  );
}

function Particulars({ pg }: { pg: PgDetail }) {
  return (
    <>
      <Section title="Meet the owner">
        <OwnerRow pgId={pg.id} />
      </Section>
      <Amenities amenities={pg.amenities} />
      <WeeklyMenu menu={pg.menu} today={pg.today} />
      <MonthlyStayTerms pg={pg} />
      <HouseRules pg={pg} />
      <Section title="Address">
        <Text selectable>{pg.address}</Text>
        <PinPreview point={pg} />
      </Section>
    </>
  );
}

/** A PG as seekers see it, from edge to edge. The editor shows the same page as its preview. */
export function PgPage({ pg, children }: { pg: PgDetail; children?: ReactNode }) {
  // What starts out of sight, the map above all, waits until the first screenful shows.
  const isTopDrawn = useDeferredValue(true, false);
  return (
    <View>
      <Gallery urls={pg.photoUrls} />
      <View className="-mt-6 gap-8 rounded-t-3xl bg-page p-6">
        <View className="gap-4">
          <Heading pg={pg} />
          <Highlights pg={pg} />
          <Contact pg={pg} />
          {pg.isSample && (
            <Text variant="caption" tone="muted">
              This is a sample for trying the app. The PG, its people and its reviews are made up.
            </Text>
          )}
        </View>
        <SharingTypes pg={pg} />
        {isTopDrawn && <Particulars pg={pg} />}
        {isTopDrawn && children}
      </View>
    </View>
  );
}
