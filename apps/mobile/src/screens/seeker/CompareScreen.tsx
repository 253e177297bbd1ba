import { skipToken } from '@reduxjs/toolkit/query';
import { CompareTable } from '@/components/search/CompareTable';
import { EmptyState, ErrorState, Loading, Screen } from '@/components/ui';
import type { ScreenProps } from '@/navigation/types';
import { useGetPgQuery } from '@/store/pgsApi';

const usePg = (id: string | undefined) => useGetPgQuery(id ? { params: { id } } : skipToken);

export function CompareScreen({ route, navigation }: ScreenProps<'Compare'>) {
  const ids = [...new Set(route.params?.ids?.split(',').filter(Boolean))];
  const queries = [usePg(ids[0]), usePg(ids[1]), usePg(ids[2])].slice(0, ids.length);
  const pgs = queries.flatMap(({ currentData }) => currentData ?? []);
  const failed = queries.find(({ currentData, error, isFetching }) => error && !currentData && !isFetching);

  function content() {
    if (ids.length < 2) {
      const action = { label: 'Open shortlist', onPress: () => navigation.replace('Shortlist') };
      return <EmptyState icon="git-compare-outline" title="Choose two or three PGs" action={action} />;
    }
    if (failed)
      return <ErrorState error={failed.error} onRetry={() => queries.forEach((query) => query.refetch())} />;
    return pgs.length === queries.length ? <CompareTable pgs={pgs} /> : <Loading />;
  }

  return (
    <Screen title="Compare" scroll={false}>
      {content()}
    </Screen>
  );
}
