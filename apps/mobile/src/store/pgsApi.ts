import { mutation, pagedQuery, query } from '@pg-booking/client';
import { pgsRoutes, type OwnerPg } from '@pg-booking/shared/schemas/pgs';
import { api } from './api';

const pgsApi = api.injectEndpoints({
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

/** Puts a saved PG in the cache at once, so that a step opened before the refetch never shows old values. */
export const rememberOwnerPg = (pg: OwnerPg) =>
  pgsApi.util.updateQueryData('ownerPg', { params: { id: pg.id } }, () => pg);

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
} = pgsApi;
