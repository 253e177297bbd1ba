import type { Endpoint } from '../../http/endpoint';

export const verificationEndpoints: Endpoint[] = [];
