import { v7 } from 'uuid';

/** Ids rise with time, so `ORDER BY id` is the order of creation and an id alone can be a page's cursor. */
export const newId = () => v7();
