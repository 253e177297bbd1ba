import helmet from '@fastify/helmet';
import type { FastifyInstance } from 'fastify';

/** All that a reply of data needs. Helmet builds its headers anew for each request, which costs more than a search. */
export const API_HEADERS = {
  'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
  'strict-transport-security': 'max-age=31536000; includeSubDomains',
  'x-content-type-options': 'nosniff',
};

export const securePages = (pages: FastifyInstance) =>
  pages.register(helmet, {
    crossOriginResourcePolicy: { policy: 'cross-origin' },
    contentSecurityPolicy: {
      directives: {
        imgSrc: ["'self'", 'data:', 'blob:'],
        connectSrc: ["'self'", 'https:', 'data:', 'blob:'],
        upgradeInsecureRequests: null,
      },
    },
  });
