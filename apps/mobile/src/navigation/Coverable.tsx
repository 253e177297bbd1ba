export { Fragment as Coverable } from 'react';

/** A phone keeps the sizes of a screen that it has detached. */
export const DETACHES_COVERED_SCREENS = true;
