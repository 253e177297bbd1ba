import { Screen } from '@/components/ui';

export const WhoOwesScreen = () => (
  <Screen tab title="WhoOwes">
    {null}
  </Screen>
);
