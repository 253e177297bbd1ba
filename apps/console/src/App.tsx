import { useSyncExternalStore } from 'react';
import { Navigate, Route, Routes } from 'react-router';
import { Sidebar } from './components/Sidebar';
import { FeedbackPage } from './pages/FeedbackPage';
import { LogPage } from './pages/LogPage';
import { NoticesPage } from './pages/NoticesPage';
import { OwnerPage } from './pages/owner/OwnerPage';
import { OwnersPage } from './pages/OwnersPage';
import { QueuePage } from './pages/QueuePage';
import { ReportsPage } from './pages/ReportsPage';
import { ReviewsPage } from './pages/ReviewsPage';
import { SignInPage } from './pages/SignInPage';
import { isSignedIn, onSessionChange } from './services/session';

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
      <Sidebar pages={PAGES} />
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
