import { callOf, type ArgOf } from '@pg-booking/client';
import type { Page } from '@pg-booking/shared/schemas/fields';
import { searchRoutes, type PgSummary } from '@pg-booking/shared/schemas/search';
import { useEffect, useState } from 'react';
import { readSavedReply } from '@/store/withSavedReplies';
import { useSession } from './useSession';

type Search = ArgOf<typeof searchRoutes.searchPgs>;

/** The first page that this search last gave on this device, to show while the server answers. */
export function useSavedResults(search: Search | undefined) {
  const userId = useSession().user?.id;
  const call = search && JSON.stringify(callOf(searchRoutes.searchPgs, search));
  const [saved, setSaved] = useState<{ call: string; page?: Page<PgSummary> }>();

  useEffect(() => {
    if (!call) return;
    void readSavedReply(userId, JSON.parse(call)).then((page) =>
      setSaved({ call, page: page as Page<PgSummary> | undefined }),
    );
  }, [call, userId]);

  return saved?.call === call ? saved?.page?.items : undefined;
}
