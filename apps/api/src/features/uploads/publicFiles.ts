import type { FastifyInstance } from 'fastify';
import type { Services } from '../../context';

export async function servePublicUploads(_app: FastifyInstance, _services: Services) {}
