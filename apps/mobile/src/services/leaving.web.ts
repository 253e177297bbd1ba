/** The browser's Back arrives as a reset after a reload, or when it skips pages. */
export const BACK_ACTIONS = ['GO_BACK', 'POP', 'RESET'];

/** Has the browser ask before a reload or closing the tab. Returns the way to stop. */
export function askBeforeUnload() {
  const ask = (event: BeforeUnloadEvent) => event.preventDefault();
  window.addEventListener('beforeunload', ask);
  return () => window.removeEventListener('beforeunload', ask);
}
