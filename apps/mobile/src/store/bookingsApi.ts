import { mutation, pagedQuery, query } from '@pg-booking/client';
import { bookingsRoutes as routes } from '@pg-booking/shared/schemas/bookings';
import { api } from './api';

const BEDS_CHANGED = ['Booking', 'Beds', 'Dues', 'Pg', 'Search'] as const;

export const {
  useBookingQuery,
  useBookingsInfiniteQuery,
  useOwnerBookingCountsQuery,
  useRequestBookingMutation,
  useCancelBookingMutation,
  useApproveBookingMutation,
  useRejectBookingMutation,
  useCompleteBookingMutation,
  useWithdrawEndDateMutation,
  useGiveNoticeMutation,
  useWithdrawNoticeMutation,
  useAcceptNoticeMutation,
  useRaiseNoticeMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    booking: query(build, routes.getBooking, ['Booking']),
    bookings: pagedQuery(build, routes.listBookings, ['Booking']),
    ownerBookingCounts: query(build, routes.countOwnerBookings, ['Booking']),
    requestBooking: mutation(build, routes.requestBooking, ['Booking', 'Beds']),
    cancelBooking: mutation(build, routes.cancelBooking, ['Booking']),
    approveBooking: mutation(build, routes.approveBooking, [...BEDS_CHANGED]),
    rejectBooking: mutation(build, routes.rejectBooking, ['Booking']),
    completeBooking: mutation(build, routes.completeBooking, [...BEDS_CHANGED]),
    withdrawEndDate: mutation(build, routes.withdrawEndDate, [...BEDS_CHANGED]),
    giveNotice: mutation(build, routes.giveNotice, ['Booking']),
    withdrawNotice: mutation(build, routes.withdrawNotice, ['Booking']),
    acceptNotice: mutation(build, routes.acceptNotice, [...BEDS_CHANGED]),
    raiseNotice: mutation(build, routes.raiseNotice, ['Booking']),
  }),
});
