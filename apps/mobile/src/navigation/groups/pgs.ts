import { PgDetailScreen } from '@/screens/seeker/PgDetailScreen';
import { PgEditorScreen } from '@/screens/owner/PgEditorScreen';
import type { ScreenGroup } from '../types';

export type PgsParams = {
  PgDetail: { id: string };
  PgEditor: { pgId?: string } | undefined;
};

export const pgsScreens: ScreenGroup<PgsParams> = {
  PgDetail: { component: PgDetailScreen, path: 'pgs/:id', access: 'public' },
  PgEditor: { component: PgEditorScreen, path: 'owner/pg-editor/:pgId?', access: 'owner' },
};
