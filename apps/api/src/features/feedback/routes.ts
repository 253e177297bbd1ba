import type { Endpoint } from '../../http/endpoint';

export const feedbackEndpoints: Endpoint[] = [];
