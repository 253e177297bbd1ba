import type { Endpoint } from '../../http/endpoint';

export const adminEndpoints: Endpoint[] = [];
