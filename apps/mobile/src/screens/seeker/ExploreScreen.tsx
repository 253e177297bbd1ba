import { Screen } from '@/components/ui';

export const ExploreScreen = () => (
  <Screen tab title="Explore">
    {null}
  </Screen>
);
