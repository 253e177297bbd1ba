import { Screen } from '@/components/ui';

export const ForgotPasswordScreen = () => <Screen title="ForgotPassword">{null}</Screen>;
