export type DuesTables = object;
