import { z } from 'zod';
import { route } from '../contract';
import { queryFlag } from './fields';

export const uploadsRoutes = {
  uploadImage: route({
    method: 'POST',
    path: '/uploads',
    summary: 'Store a JPEG, PNG or WebP picture; a private one is for its uploader and operators only',
    access: 'signedIn',
    query: z.object({ private: queryFlag.default(false) }),
    upload: true,
    creates: true,
    reply: z.object({ url: z.string() }),
  }),
  getPrivateUpload: route({
    method: 'GET',
    path: '/uploads/private/:id',
    summary: 'A private picture, for its uploader or an operator',
    access: 'signedIn',
    download: 'image/jpeg',
    reply: z.unknown(),
  }),
};
