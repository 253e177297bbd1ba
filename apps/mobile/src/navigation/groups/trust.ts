import { OwnerVerificationScreen } from '@/screens/owner/OwnerVerificationScreen';
import type { ScreenGroup } from '../types';

export type TrustParams = {
  OwnerVerification: undefined;
};

export const trustScreens: ScreenGroup<TrustParams> = {
  OwnerVerification: { component: OwnerVerificationScreen, path: 'owner/verification', access: 'owner' },
};
