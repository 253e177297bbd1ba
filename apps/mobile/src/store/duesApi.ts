import { callOf, mutation, pagedQuery, query } from '@pg-booking/client';
import { duesRoutes as routes } from '@pg-booking/shared/schemas/dues';
import { api } from './api';

export const {
  useLedgerQuery,
  useSettlementQuery,
  useReceiptQuery,
  useMyDuesQuery,
  useWhoOwesInfiniteQuery,
  useRecordPaymentMutation,
  useAddAdjustmentMutation,
  useReviseRentMutation,
  useVoidEntryMutation,
  useClaimPaymentMutation,
  useRecordClaimMutation,
  useMatchClaimMutation,
  useRefuseClaimMutation,
  useSaveReceiptDetailsMutation,
  useExportLedgerMutation,
} = api.injectEndpoints({
  // Dues follow from a booking's dates and status, so whatever changes a booking reloads them too.
  endpoints: (build) => ({
    ledger: query(build, routes.ledger, ['Dues', 'Booking']),
    settlement: query(build, routes.settlement, ['Dues', 'Booking']),
    myDues: query(build, routes.myDues, ['Dues', 'Booking']),
    whoOwes: pagedQuery(build, routes.whoOwes, ['Dues', 'Booking']),
    receipt: query(build, routes.receipt, ['Dues']),
    recordPayment: mutation(build, routes.recordPayment, ['Dues', 'Booking']),
    addAdjustment: mutation(build, routes.addAdjustment, ['Dues', 'Booking']),
    reviseRent: mutation(build, routes.reviseRent, ['Dues', 'Booking']),
    voidEntry: mutation(build, routes.voidEntry, ['Dues', 'Booking']),
    claimPayment: mutation(build, routes.claimPayment, ['Dues']),
    recordClaim: mutation(build, routes.recordClaim, ['Dues', 'Booking']),
    matchClaim: mutation(build, routes.matchClaim, ['Dues']),
    refuseClaim: mutation(build, routes.refuseClaim, ['Dues']),
    saveReceiptDetails: mutation(build, routes.saveReceiptDetails, ['Dues']),
    exportLedger: build.mutation<string, void>({ query: () => callOf(routes.exportLedger, undefined) }),
  }),
});
