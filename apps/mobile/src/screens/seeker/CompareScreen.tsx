import { toApiError } from '@pg-booking/client';
import { COMPARED } from '@pg-booking/shared/rules/comparison';
import { plural } from '@pg-booking/shared/rules/text';
import { skipToken } from '@reduxjs/toolkit/query';
import { CompareTable } from '@/components/search/CompareTable';
import { EmptyState, ErrorState, Loading, Screen } from '@/components/ui';
import type { ScreenProps } from '@/navigation/types';
import { useGetPgQuery } from '@/store/pgsApi';

const usePg = (id: string | undefined) => useGetPgQuery(id ? { params: { id } } : skipToken);

export function CompareScreen({ route, navigation }: ScreenProps<'Compare'>) {
  const ids = [...new Set(route.params?.ids?.split(',').filter(Boolean))];
  const asked = [usePg(ids[0]), usePg(ids[1]), usePg(ids[2])].slice(0, ids.length);
  const listed = asked.filter(({ error }) => !error || toApiError(error).code !== 'not_found');
  const pgs = listed.flatMap(({ currentData }) => currentData ?? []);
  const failed = listed.find(({ currentData, error, isFetching }) => error && !currentData && !isFetching);
  const goneCount = asked.length - listed.length;

  function content() {
    if (listed.length < COMPARED.fewest) {
      const action = { label: 'Open shortlist', onPress: () => navigation.popTo('Shortlist') };
      return <EmptyState icon="git-compare-outline" title="Choose two or three PGs" action={action} />;
    }
    if (failed)
      return <ErrorState error={failed.error} onRetry={() => listed.forEach((query) => query.refetch())} />;
    return pgs.length === listed.length ? <CompareTable pgs={pgs} /> : <Loading />;
  }

  return (
    <Screen
      title="Compare"
      subtitle={
        goneCount > 0 ? `No longer listed: ${plural(goneCount, 'PG')}` : 'The best figures are in green'
      }
      scroll={false}
    >
      {content()}
    </Screen>
  );
}
