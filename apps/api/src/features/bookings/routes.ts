import type { Endpoint } from '../../http/endpoint';

export const bookingsEndpoints: Endpoint[] = [];
