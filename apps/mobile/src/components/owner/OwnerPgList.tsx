import { itemsOf } from '@pg-booking/client';
import { cityName } from '@pg-booking/shared/places/cities';
import { bedsFreshness } from '@pg-booking/shared/rules/pgText';
import { plural } from '@pg-booking/shared/rules/text';
import type { OwnerPgCard } from '@pg-booking/shared/schemas/pgs';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Button, Card, EmptyState, Photo, QueryView, Section, Text } from '@/components/ui';
import { useToday } from '@/hooks/useToday';
import { useOwnerPgsInfiniteQuery } from '@/store/pgsApi';
import { PgStanding } from './PgStanding';

function PgRow({ pg }: { pg: OwnerPgCard }) {
  const navigation = useNavigation();
  const { when, isStale } = bedsFreshness(pg.bedsUpdatedAt, useToday());
  const params = { pgId: pg.id };
  const edit = pg.status === 'draft' ? 'Continue' : 'Edit';
  return (
    <Card className="gap-3">
      <View className="flex-row gap-3">
        <Photo url={pg.thumbnailUrl} className="h-20 w-20 rounded-xl" />
        <View className="flex-1 justify-center">
          <Text variant="cardTitle" numberOfLines={2}>
            {pg.name}
          </Text>
          <Text variant="small" tone="muted" numberOfLines={1}>{`${pg.locality}, ${cityName(pg.city)}`}</Text>
          <Text variant="small" weight="medium" tone="brand">
            {pg.beds > 0 ? `${pg.bedsFree} of ${plural(pg.beds, 'bed')} free` : 'No rooms yet'}
          </Text>
        </View>
      </View>
      <PgStanding pg={pg} />
      {isStale && pg.status === 'live' && (
        <Text
          variant="small"
          tone="caution"
        >{`Seekers see that the beds were last updated ${when}. Confirm them under Beds.`}</Text>
      )}
      <View className="flex-row gap-2">
        {pg.beds > 0 && (
          <Button
            small
            className="flex-1"
            variant="outline"
            icon="grid-outline"
            label="Beds"
            accessibilityLabel={`Beds of ${pg.name}`}
            onPress={() => navigation.navigate('RoomGrid', params)}
          />
        )}
        <Button
          small
          className="flex-1"
          variant="outline"
          icon="create-outline"
          label={edit}
          accessibilityLabel={`${edit} ${pg.name}`}
          onPress={() => navigation.navigate('PgEditor', params)}
        />
      </View>
    </Card>
  );
}

export function OwnerPgList() {
  const navigation = useNavigation();
  const query = useOwnerPgsInfiniteQuery();
  const pgs = itemsOf(query.currentData);
  const addPg = { label: 'Add a PG', onPress: () => navigation.navigate('PgEditor') };
  return (
    <Section
      title="Your PGs"
      action={pgs.length > 0 && <Button small variant="link" icon="add" {...addPg} />}
    >
      <QueryView query={query}>
        {() =>
          pgs.length === 0 ? (
            <View className="rounded-2xl border border-dashed border-line-field">
              <EmptyState
                icon="home-outline"
                title="Add your first PG"
                message="You can prepare it while we check your documents."
                action={addPg}
              />
            </View>
          ) : (
            pgs.map((pg) => <PgRow key={pg.id} pg={pg} />)
          )
        }
      </QueryView>
      {query.hasNextPage && (
        <Button
          small
          variant="secondary"
          label="Show more PGs"
          busy={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
    </Section>
  );
}
