export * from './baseQuery';
export * from './endpoints';
export * from './errors';
export * from './http';
