import type { Endpoint } from '../../http/endpoint';

export const duesEndpoints: Endpoint[] = [];
