import { itemsOf } from '@pg-booking/client';
import type { Page } from '@pg-booking/shared/schemas/fields';
import { useId } from 'react';
import { NavLink } from 'react-router';
import { signOut } from '../services/session';
import { api } from '../store/api';
import { Button } from './Button';

const LIVE = { pollingInterval: 60_000 };
const OPEN = { query: { state: 'open' } } as const;

interface Waiting {
  pages: Page<unknown>[];
}

/** The lists that the pages themselves show, so a page and its count always agree. */
const useWaiting = (): Record<string, Waiting | undefined> => ({
  '/queue': api.useQueueInfiniteQuery(undefined, LIVE).data,
  '/reports': api.useReportsInfiniteQuery(OPEN, LIVE).data,
  '/reviews': api.useReviewsInfiniteQuery({ query: { queue: 'reported' } }, LIVE).data,
  '/notices': api.useNoticesInfiniteQuery(undefined, LIVE).data,
  '/support': api.useFeedbackInfiniteQuery(OPEN, LIVE).data,
});

interface PageLink {
  path: string;
  label: string;
}

function Entry({ path, label, waiting }: PageLink & { waiting?: Waiting }) {
  const countId = useId();
  const count = itemsOf(waiting).length;
  return (
    <div className="relative flex items-center">
      <NavLink
        to={path}
        aria-describedby={count > 0 ? countId : undefined}
        className="grow rounded-xl py-2.5 pl-4 pr-14 font-medium text-muted hover:bg-brand-tint aria-[current=page]:bg-brand aria-[current=page]:text-page"
      >
        {label}
      </NavLink>
      {count > 0 && (
        <span
          id={countId}
          className="pointer-events-none absolute right-3 rounded-full bg-waiting-tint px-2 py-0.5 text-xs font-semibold text-waiting"
        >
          {count}
          {waiting?.pages.at(-1)?.nextCursor && '+'}
          <span className="sr-only"> waiting</span>
        </span>
      )}
    </div>
  );
}

export function Sidebar({ pages }: { pages: PageLink[] }) {
  const waiting = useWaiting();
  return (
    <nav
      aria-label="Pages"
      className="top-0 flex shrink-0 flex-wrap gap-1 border-line bg-panel p-4 md:sticky md:h-screen md:w-56 md:flex-col md:flex-nowrap md:overflow-y-auto md:border-r"
    >
      <p className="w-full px-4 py-5 text-lg font-semibold text-brand">Operator console</p>
      {pages.map(({ path, label }) => (
        <Entry key={path} path={path} label={label} waiting={waiting[path]} />
      ))}
      <span className="grow" />
      <Button onClick={signOut}>Sign out</Button>
    </nav>
  );
}
