import { SignInScreen } from '@/screens/auth/SignInScreen';
import { ForgotPasswordScreen } from '@/screens/auth/ForgotPasswordScreen';
import { NotificationsScreen } from '@/screens/common/NotificationsScreen';
import { FeedbackScreen } from '@/screens/common/FeedbackScreen';
import { AboutScreen } from '@/screens/common/profile/AboutScreen';
import { ChangePasswordScreen } from '@/screens/common/profile/ChangePasswordScreen';
import { DeleteAccountScreen } from '@/screens/common/profile/DeleteAccountScreen';
import { NotificationSettingsScreen } from '@/screens/common/profile/NotificationSettingsScreen';
import type { ScreenGroup } from '../types';

export type AccountsParams = {
  SignIn: undefined;
  ForgotPassword: undefined;
  Notifications: undefined;
  Feedback: { pgId?: string } | undefined;
  ChangePassword: undefined;
  NotificationSettings: undefined;
  DeleteAccount: undefined;
  About: undefined;
};

export const accountsScreens: ScreenGroup<AccountsParams> = {
  SignIn: { component: SignInScreen, path: 'sign-in', access: 'visitor' },
  ForgotPassword: { component: ForgotPasswordScreen, path: 'forgot-password', access: 'visitor' },
  Notifications: { component: NotificationsScreen, path: 'notifications', access: 'signedIn' },
  Feedback: { component: FeedbackScreen, path: 'feedback', access: 'signedIn' },
  ChangePassword: { component: ChangePasswordScreen, path: 'profile/password', access: 'signedIn' },
  NotificationSettings: {
    component: NotificationSettingsScreen,
    path: 'profile/notifications',
    access: 'signedIn',
  },
  DeleteAccount: { component: DeleteAccountScreen, path: 'profile/delete', access: 'signedIn' },
  About: { component: AboutScreen, path: 'about', access: 'public' },
};
