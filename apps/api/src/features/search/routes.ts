import type { Endpoint } from '../../http/endpoint';

export const searchEndpoints: Endpoint[] = [];
