import { COMPARED } from '@pg-booking/shared/rules/comparison';
import { plural } from '@pg-booking/shared/rules/text';
import { MAX_SAVED_PGS, type PgSummary } from '@pg-booking/shared/schemas/search';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { PgRow } from '@/components/pg/PgCard';
import { Body, Button, Card, Chip, EmptyState, Footer, Notice, QueryView, Screen } from '@/components/ui';
import { useChoices } from '@/hooks/useChoices';
import type { ScreenProps } from '@/navigation/types';
import { useAppDispatch } from '@/store';
import { forgetPgs } from '@/store/choices';
import { usePgCardsQuery } from '@/store/searchApi';

function SavedPgs({ pgs, goneIds }: { pgs: PgSummary[]; goneIds: string[] }) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [tickedIds, setTickedIds] = useState(pgs.length <= COMPARED.most ? pgs.map(({ id }) => id) : []);
  const ids = tickedIds.filter((id) => pgs.some((pg) => pg.id === id));
  const canCompare = ids.length >= COMPARED.fewest;

  return (
    <>
      <Body>
        {goneIds.length > 0 && (
          <Notice message={`No longer listed: ${plural(goneIds.length, 'saved PG')}.`}>
            <Button
              small
              variant="link"
              label="Remove from shortlist"
              className="self-start"
              onPress={() => dispatch(forgetPgs(goneIds))}
            />
          </Notice>
        )}
        {pgs.map((pg) => {
          const isTicked = ids.includes(pg.id);
          return (
            <Card key={pg.id} className="gap-1 pb-2">
              <PgRow pg={pg} />
              <View className="flex-row">
                <Chip
                  label="Compare"
                  accessibilityLabel={`Compare ${pg.name}`}
                  icon={isTicked ? 'checkmark' : 'add'}
                  selected={isTicked}
                  disabled={ids.length === COMPARED.most && !isTicked}
                  onPress={() => setTickedIds(isTicked ? ids.filter((id) => id !== pg.id) : [...ids, pg.id])}
                />
              </View>
            </Card>
          );
        })}
      </Body>
      <Footer>
        <Button
          label={canCompare ? `Compare ${ids.length} PGs` : 'Choose two or three to compare'}
          disabled={!canCompare}
          onPress={() => navigation.navigate('Compare', { ids: ids.join(',') })}
        />
      </Footer>
    </>
  );
}

function LoadedShortlist({ savedPgIds }: { savedPgIds: string[] }) {
  // Removing a PG only hides it, so the list does not reload under the user's finger.
  const [askedIds] = useState(savedPgIds);
  const ids = [...new Set([...askedIds, ...savedPgIds])].slice(-MAX_SAVED_PGS);
  const cards = usePgCardsQuery({ query: { ids: ids.join(','), limit: MAX_SAVED_PGS } });
  return (
    <QueryView query={cards}>
      {({ items }) => (
        <SavedPgs
          pgs={savedPgIds.flatMap((id) => items.filter((pg) => pg.id === id))}
          goneIds={savedPgIds.filter((id) => !items.some((pg) => pg.id === id))}
        />
      )}
    </QueryView>
  );
}

export function ShortlistScreen({ navigation }: ScreenProps<'Shortlist'>) {
  const { savedPgIds, isRestored } = useChoices();
  return (
    <Screen title="Shortlist" subtitle="Saved on this device" scroll={false}>
      {savedPgIds.length > 0 && <LoadedShortlist savedPgIds={savedPgIds} />}
      {isRestored && savedPgIds.length === 0 && (
        <EmptyState
          icon="heart-outline"
          title="Nothing saved yet"
          message="Tap the heart on a few PGs, then compare them side by side."
          action={{ label: 'Find PGs', onPress: () => navigation.popTo('Tabs', { screen: 'Explore' }) }}
        />
      )}
    </Screen>
  );
}
