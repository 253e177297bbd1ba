import { useSyncExternalStore } from 'react';
import { Navigate, NavLink, Route, Routes } from 'react-router';
import { Button } from './components/Button';
import { FeedbackPage } from './pages/FeedbackPage';
import { LogPage } from './pages/LogPage';
import { NoticesPage } from './pages/NoticesPage';
import { OwnerPage } from './pages/owner/OwnerPage';
import { OwnersPage } from './pages/OwnersPage';
import { QueuePage } from './pages/QueuePage';
import { ReportsPage } from './pages/ReportsPage';
import { ReviewsPage } from './pages/ReviewsPage';
import { SignInPage } from './pages/SignInPage';
import { isSignedIn, onSessionChange, signOut } from './services/session';

const PAGES = [
  { path: '/queue', label: 'Queue', Content: QueuePage },
  { path: '/owners', label: 'Owners', Content: OwnersPage },
  { path: '/reports', label: 'Reports', Content: ReportsPage },
  { path: '/reviews', label: 'Reviews', Content: ReviewsPage },
  { path: '/notices', label: 'Notices', Content: NoticesPage },
  { path: '/support', label: 'Support', Content: FeedbackPage },
  { path: '/log', label: 'Log', Content: LogPage },
];

export function App() {
  if (!useSyncExternalStore(onSessionChange, isSignedIn)) return <SignInPage />;
  return (
    <div className="min-h-screen md:flex">
      <nav className="top-0 flex shrink-0 flex-wrap gap-1 border-line bg-panel p-4 md:sticky md:h-screen md:w-56 md:flex-col md:flex-nowrap md:border-r">
        <p className="w-full px-4 py-5 text-lg font-semibold text-brand">Operator console</p>
        {PAGES.map(({ path, label }) => (
          <NavLink
            key={path}
            to={path}
            className="rounded-xl px-4 py-2.5 font-medium text-muted hover:bg-brand-tint aria-[current=page]:bg-brand aria-[current=page]:text-page"
          >
            {label}
          </NavLink>
        ))}
        <span className="grow" />
        <Button onClick={signOut}>Sign out</Button>
      </nav>
      <main className="flex min-w-0 max-w-6xl grow flex-col gap-6 p-6 md:p-10">
        <Routes>
          {PAGES.map(({ path, Content }) => (
            <Route key={path} path={path} element={<Content />} />
          ))}
          <Route path="/owners/:id" element={<OwnerPage />} />
          <Route path="*" element={<Navigate to="/queue" replace />} />
        </Routes>
      </main>
    </div>
  );
}
