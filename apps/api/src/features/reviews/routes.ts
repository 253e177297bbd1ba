import type { Endpoint } from '../../http/endpoint';

export const reviewsEndpoints: Endpoint[] = [];
