import { mutation, query } from '@pg-booking/client';
import { verificationRoutes as routes } from '@pg-booking/shared/schemas/verification';
import { api } from './api';

const toDataUri = (picture: Blob) =>
  new Promise<string>((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = reject;
    reader.readAsDataURL(picture);
  });

export const {
  useVerificationQuery,
  useSendVerificationMutation,
  useSendAddressProofMutation,
  usePgOwnerQuery,
  useReportPgMutation,
  usePrivatePictureQuery,
} = api.injectEndpoints({
  endpoints: (build) => ({
    verification: query(build, routes.getVerification, ['Verification', 'Pg', 'Notification']),
    sendVerification: mutation(build, routes.sendVerification, ['Verification']),
    sendAddressProof: mutation(build, routes.sendAddressProof, ['Verification']),
    pgOwner: query(build, routes.getPgOwner, ['Pg']),
    reportPg: mutation(build, routes.reportPg),
    // An image view cannot sign its request, so a document is fetched here and held in memory only.
    privatePicture: build.query<string, string>({
      query: (url) => ({ method: 'GET', url: url.replace(/^\/api/, ''), responseType: 'blob' }),
      transformResponse: toDataUri,
    }),
  }),
});
