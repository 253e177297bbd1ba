import type { Endpoint } from '../../http/endpoint';

export const pgsEndpoints: Endpoint[] = [];
