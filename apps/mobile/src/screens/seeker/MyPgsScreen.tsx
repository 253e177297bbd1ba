import { Screen } from '@/components/ui';

export const MyPgsScreen = () => (
  <Screen tab title="MyPgs">
    {null}
  </Screen>
);
