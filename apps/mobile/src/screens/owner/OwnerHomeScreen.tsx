import { Screen } from '@/components/ui';

export const OwnerHomeScreen = () => (
  <Screen tab title="OwnerHome">
    {null}
  </Screen>
);
