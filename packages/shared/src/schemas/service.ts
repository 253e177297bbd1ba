import { z } from 'zod';
import { route } from '../contract';

export const serviceRoutes = {
  health: route({
    method: 'GET',
    path: '/health',
    summary: 'Answers once the database does',
    access: 'public',
    reply: z.object({ now: z.string() }),
  }),
};
