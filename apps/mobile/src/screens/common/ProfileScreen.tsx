import { Screen } from '@/components/ui';

export const ProfileScreen = () => (
  <Screen tab title="Profile">
    {null}
  </Screen>
);
