/** A place in an order. Lower keys come first, and ids break ties. */
export interface Place {
  key: number;
  id: string;
}

export interface Found extends Place {
  slot: number;
}

/** Which part of an order is wanted. */
export interface Window {
  /** The last PG already sent. */
  after?: Place;
  count: number;
}
