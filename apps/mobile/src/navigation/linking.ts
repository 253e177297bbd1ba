import type { LinkingOptions } from '@react-navigation/native';
import { SCREENS } from './screens';
import type { RootParams } from './types';

export const linking: LinkingOptions<RootParams> = {
  prefixes: ['pgbooking://'],
  config: {
    // Puts the tabs under a screen opened by its link, so that Back has somewhere to go.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Explore: '',
          MyPgs: 'my-pgs',
          OwnerHome: 'owner',
          WhoOwes: 'owner/dues',
          Profile: 'profile',
        },
      },
      ...Object.fromEntries(SCREENS.map(({ name, path }) => [name, path])),
    },
  },
};
