import { Screen } from '@/components/ui';

export const SignInScreen = () => <Screen title="SignIn">{null}</Screen>;
