import type { Endpoint } from '../../http/endpoint';

export const notificationsEndpoints: Endpoint[] = [];
