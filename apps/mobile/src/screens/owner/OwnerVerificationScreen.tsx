import { Screen } from '@/components/ui';

export const OwnerVerificationScreen = () => <Screen title="OwnerVerification">{null}</Screen>;
