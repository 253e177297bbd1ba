import { createBaseQuery, mutation, pagedQuery, query } from '@pg-booking/client';
import { adminRoutes } from '@pg-booking/shared/schemas/admin';
import { bookingsRoutes } from '@pg-booking/shared/schemas/bookings';
import { feedbackRoutes } from '@pg-booking/shared/schemas/feedback';
import { reviewsRoutes } from '@pg-booking/shared/schemas/reviews';
import { createApi } from '@reduxjs/toolkit/query/react';
import { http } from '../services/session';

// One page shows at a time, so any decision simply reloads what is on screen.
const ALL: 'Desk'[] = ['Desk'];

export const api = createApi({
  baseQuery: createBaseQuery(http),
  tagTypes: ALL,
  refetchOnMountOrArgChange: true,
  endpoints: (build) => ({
    queue: pagedQuery(build, adminRoutes.ownerQueue, ALL),
    owners: pagedQuery(build, adminRoutes.findOwners, ALL),
    ownerFile: query(build, adminRoutes.getOwnerFile, ALL),
    verifyOwner: mutation(build, adminRoutes.verifyOwner, ALL),
    askOwnerForChanges: mutation(build, adminRoutes.askOwnerForChanges, ALL),
    suspendOwner: mutation(build, adminRoutes.suspendOwner, ALL),
    reinstateOwner: mutation(build, adminRoutes.reinstateOwner, ALL),
    eraseDocument: mutation(build, adminRoutes.eraseDocument, ALL),
    checkAddress: mutation(build, adminRoutes.checkAddress, ALL),
    refuseAddress: mutation(build, adminRoutes.refuseAddress, ALL),
    hidePg: mutation(build, adminRoutes.operatorHidePg, ALL),
    unhidePg: mutation(build, adminRoutes.operatorUnhidePg, ALL),
    reports: pagedQuery(build, adminRoutes.listPgReports, ALL),
    closeReport: mutation(build, adminRoutes.closePgReport, ALL),
    decisions: pagedQuery(build, adminRoutes.listDecisions, ALL),
    feedback: pagedQuery(build, feedbackRoutes.supportFeedback, ALL),
    closeFeedback: mutation(build, feedbackRoutes.closeFeedback, ALL),
    reopenFeedback: mutation(build, feedbackRoutes.reopenFeedback, ALL),
    reviews: pagedQuery(build, reviewsRoutes.reviewQueue, ALL),
    hideReview: mutation(build, reviewsRoutes.hideReview, ALL),
    unhideReview: mutation(build, reviewsRoutes.unhideReview, ALL),
    keepReview: mutation(build, reviewsRoutes.keepReview, ALL),
    notices: pagedQuery(build, bookingsRoutes.listRaisedNotices, ALL),
    endOnNotice: mutation(build, bookingsRoutes.endOnNotice, ALL),
    // An <img> cannot sign its request, so a document is fetched here and forgotten soon after it is shown.
    document: build.query<string, string>({
      query: (url) => ({ method: 'GET', url: url.replace(/^\/api/, ''), responseType: 'blob' }),
      transformResponse: (picture: Blob) => URL.createObjectURL(picture),
      async onCacheEntryAdded(_url, { cacheDataLoaded, cacheEntryRemoved }) {
        const [{ data }] = await Promise.all([cacheDataLoaded, cacheEntryRemoved]);
        URL.revokeObjectURL(data);
      },
    }),
  }),
});
