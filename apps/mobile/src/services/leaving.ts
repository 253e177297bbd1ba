/** The navigation actions by which a user goes back. */
export const BACK_ACTIONS = ['GO_BACK', 'POP'];

/** Returns the way to stop. A phone cannot ask before the app closes. */
export const askBeforeUnload = () => () => {};
