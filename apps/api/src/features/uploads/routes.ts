import { uploadsRoutes } from '@pg-booking/shared/schemas/uploads';
import { endpoint, type Endpoint } from '../../http/endpoint';
import { encodeImage, type EncodedImage } from './encode';
import { checkDailyLimit, readPrivateUpload, recordUpload } from './records';

export const uploadsEndpoints: Endpoint[] = [
  endpoint(
    uploadsRoutes.uploadImage,
    (ctx, { user }, image: EncodedImage) => recordUpload(ctx, user.id, image),
    {
      async prepare(ctx, { user, query, file }) {
        await checkDailyLimit(ctx, user.id);
        return encodeImage(file.path, query.private);
      },
    },
  ),
  endpoint(uploadsRoutes.getPrivateUpload, (ctx, { user, params }) =>
    readPrivateUpload(ctx, user, params.id),
  ),
];
