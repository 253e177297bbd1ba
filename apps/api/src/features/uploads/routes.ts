import type { Endpoint } from '../../http/endpoint';

export const uploadsEndpoints: Endpoint[] = [];
