import type { Endpoint } from '../../http/endpoint';

export const accountsEndpoints: Endpoint[] = [];
