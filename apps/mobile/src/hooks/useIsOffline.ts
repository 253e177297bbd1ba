import { useAppSelector } from '@/store';

export const useIsOffline = () => useAppSelector((state) => state.connection.isOffline);
