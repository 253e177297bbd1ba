import { mutation, pagedQuery, query } from '@pg-booking/client';
import { pgsRoutes } from '@pg-booking/shared/schemas/pgs';
import { api } from './api';

export const {
  useGetPgQuery,
  useOwnerPgsInfiniteQuery,
  useOwnerPgQuery,
  useCreatePgMutation,
  useUpdatePgMutation,
  useRemovePgMutation,
  usePublishPgMutation,
  useHidePgMutation,
  useAddWardenMutation,
  useUpdateWardenMutation,
  useRemoveWardenMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    getPg: query(build, pgsRoutes.getPg, ['Pg', 'Beds', 'Review']),
    ownerPgs: pagedQuery(build, pgsRoutes.listOwnerPgs, ['Pg', 'Beds']),
    ownerPg: query(build, pgsRoutes.getOwnerPg, ['Pg', 'Beds']),
    createPg: mutation(build, pgsRoutes.createPg, ['Pg']),
    updatePg: mutation(build, pgsRoutes.updatePg, ['Pg', 'Search', 'Verification']),
    removePg: mutation(build, pgsRoutes.removePg, ['Pg', 'Search', 'Booking']),
    publishPg: mutation(build, pgsRoutes.publishPg, ['Pg', 'Search', 'Verification']),
    hidePg: mutation(build, pgsRoutes.hidePg, ['Pg', 'Search']),
    addWarden: mutation(build, pgsRoutes.addWarden, ['Pg']),
    updateWarden: mutation(build, pgsRoutes.updateWarden, ['Pg', 'Booking']),
    removeWarden: mutation(build, pgsRoutes.removeWarden, ['Pg', 'Booking']),
  }),
});
