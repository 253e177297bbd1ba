/** A place in an order. Lower keys come first, and ids break ties. */
export interface Place {
  key: number;
  id: string;
}

export interface Found {
  slot: number;
  key: number;
}

/** Which part of an order is wanted. */
export interface Window {
  /** The last PG already sent. */
  after?: Place;
  count: number;
}

/** A binary search, in a list whose earlier items all come first. */
export function firstNot<Item>(items: readonly Item[], isEarlier: (item: Item) => boolean) {
  let [low, high] = [0, items.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (isEarlier(items[middle]!)) low = middle + 1;
    else high = middle;
  }
  return low;
}
