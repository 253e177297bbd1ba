import type { Endpoint } from '../../http/endpoint';

export const bedsEndpoints: Endpoint[] = [];
