import { DayBookingScreen } from '@/screens/seeker/DayBookingScreen';
import { MonthlyRequestScreen } from '@/screens/seeker/MonthlyRequestScreen';
import { RoomGridScreen } from '@/screens/owner/RoomGridScreen';
import { AddResidentScreen } from '@/screens/owner/AddResidentScreen';
import { ImportResidentsScreen } from '@/screens/owner/ImportResidentsScreen';
import type { ScreenGroup } from '../types';

export type BedsParams = {
  DayBooking: { pgId: string };
  MonthlyRequest: { pgId: string };
  RoomGrid: { pgId: string };
  AddResident: { pgId: string; roomId?: string };
  ImportResidents: { pgId: string };
};

export const bedsScreens: ScreenGroup<BedsParams> = {
  DayBooking: { component: DayBookingScreen, path: 'pgs/:pgId/day', access: 'public' },
  MonthlyRequest: { component: MonthlyRequestScreen, path: 'pgs/:pgId/month', access: 'public' },
  RoomGrid: { component: RoomGridScreen, path: 'owner/pgs/:pgId/rooms', access: 'owner' },
  AddResident: { component: AddResidentScreen, path: 'owner/pgs/:pgId/add-resident', access: 'owner' },
  ImportResidents: { component: ImportResidentsScreen, path: 'owner/pgs/:pgId/import', access: 'owner' },
};
