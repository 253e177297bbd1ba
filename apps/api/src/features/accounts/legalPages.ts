import type { FastifyInstance } from 'fastify';
import type { Services } from '../../context';

export function serveLegalPages(_app: FastifyInstance, _services: Services) {}
