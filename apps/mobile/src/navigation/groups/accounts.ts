import { SignInScreen } from '@/screens/auth/SignInScreen';
import { ForgotPasswordScreen } from '@/screens/auth/ForgotPasswordScreen';
import { NotificationsScreen } from '@/screens/common/NotificationsScreen';
import { FeedbackScreen } from '@/screens/common/FeedbackScreen';
import type { ScreenGroup } from '../types';

export type AccountsParams = {
  SignIn: undefined;
  ForgotPassword: undefined;
  Notifications: undefined;
  Feedback: { pgId?: string } | undefined;
};

export const accountsScreens: ScreenGroup<AccountsParams> = {
  SignIn: { component: SignInScreen, path: 'sign-in', access: 'visitor' },
  ForgotPassword: { component: ForgotPasswordScreen, path: 'forgot-password', access: 'visitor' },
  Notifications: { component: NotificationsScreen, path: 'notifications', access: 'signedIn' },
  Feedback: { component: FeedbackScreen, path: 'feedback', access: 'signedIn' },
};
