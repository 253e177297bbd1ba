import { useVerificationQuery } from '@/store/verificationApi';

/** For an owner's screens only. */
export const useIsSuspended = () => useVerificationQuery().data?.status === 'suspended';
