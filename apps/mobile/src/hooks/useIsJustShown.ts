import { useEffect, useState } from 'react';

const DOUBLE_TAP_MS = 500;

/** True for a moment after `view` first shows or changes, while a tap was more likely meant for what it replaced. */
export function useIsJustShown(view: string) {
  const [seen, setSeen] = useState<string>();
  useEffect(() => {
    const timer = setTimeout(() => setSeen(view), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [view]);
  return seen !== view;
}
