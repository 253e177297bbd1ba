import { mutation, query } from '@pg-booking/client';
import { bedsRoutes } from '@pg-booking/shared/schemas/beds';
import { residentsRoutes } from '@pg-booking/shared/schemas/residents';
import { api } from './api';

const BEDS = ['Beds', 'Pg', 'Search'] as const;
const STAYS = [...BEDS, 'Booking', 'Dues'] as const;

export const {
  useBedCalendarQuery,
  useAddRoomsMutation,
  useEditRoomMutation,
  useArchiveRoomMutation,
  useRoomGridQuery,
  useRoomFitsQuery,
  useConfirmBedsMutation,
  useBlockBedsMutation,
  useLiftBlockMutation,
  useMoveGuestMutation,
  useAddResidentMutation,
  useCorrectResidentMutation,
  usePreviewResidentsMutation,
  useImportResidentsMutation,
  useStayOffersQuery,
  useAcceptStayOfferMutation,
  useDeclineStayOfferMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    bedCalendar: query(build, bedsRoutes.bedCalendar, ['Beds']),
    addRooms: mutation(build, bedsRoutes.addRooms, [...BEDS]),
    editRoom: mutation(build, bedsRoutes.editRoom, [...BEDS]),
    archiveRoom: mutation(build, bedsRoutes.archiveRoom, [...BEDS]),
    roomGrid: query(build, residentsRoutes.roomGrid, ['Beds']),
    roomFits: query(build, residentsRoutes.roomFits, ['Beds']),
    confirmBeds: mutation(build, residentsRoutes.confirmBeds, [...BEDS]),
    blockBeds: mutation(build, residentsRoutes.blockBeds, [...BEDS]),
    liftBlock: mutation(build, residentsRoutes.liftBlock, [...BEDS]),
    moveGuest: mutation(build, residentsRoutes.moveGuest, [...STAYS]),
    addResident: mutation(build, residentsRoutes.addResident, [...STAYS]),
    correctResident: mutation(build, residentsRoutes.correctResident, ['Booking', 'Beds']),
    previewResidents: mutation(build, residentsRoutes.importResidents),
    importResidents: mutation(build, residentsRoutes.importResidents, [...STAYS]),
    stayOffers: query(build, residentsRoutes.listStayOffers, ['Booking']),
    acceptStayOffer: mutation(build, residentsRoutes.acceptStayOffer, ['Booking', 'Dues']),
    declineStayOffer: mutation(build, residentsRoutes.declineStayOffer, ['Booking']),
  }),
});
