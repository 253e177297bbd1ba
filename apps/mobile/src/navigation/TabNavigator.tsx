import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useSession } from '@/hooks/useSession';
import { ProfileScreen } from '@/screens/common/ProfileScreen';
import { OwnerHomeScreen } from '@/screens/owner/OwnerHomeScreen';
import { WhoOwesScreen } from '@/screens/owner/WhoOwesScreen';
import { ExploreScreen } from '@/screens/seeker/ExploreScreen';
import { MyPgsScreen } from '@/screens/seeker/MyPgsScreen';
import { Coverable } from './Coverable';
import { Guard, type GuardProps } from './Guard';
import { TabBar, TABS } from './TabBar';
import type { TabParams } from './types';

const Tab = createBottomTabNavigator<TabParams>();

const NEED_SIGN_IN: Partial<Record<keyof TabParams, GuardProps['tab']>> = {
  MyPgs: { title: 'My PGs', invitation: 'Your requests, stays and dues appear here.' },
  Profile: { title: 'Profile', invitation: 'Book a stay, or list a PG of your own.' },
};

export function TabNavigator() {
  const { isOwner } = useSession();
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={({ route }) => ({ headerShown: false, title: TABS[route.name].label })}
      screenLayout={({ route: { name }, children }) => (
        <Coverable>
          <Guard access={name in NEED_SIGN_IN ? 'signedIn' : 'public'} tab={NEED_SIGN_IN[name]}>
            {children}
          </Guard>
        </Coverable>
      )}
    >
      {isOwner ? (
        <>
          <Tab.Screen name="OwnerHome" component={OwnerHomeScreen} />
          <Tab.Screen name="WhoOwes" component={WhoOwesScreen} />
        </>
      ) : (
        <>
          <Tab.Screen name="Explore" component={ExploreScreen} />
          <Tab.Screen name="MyPgs" component={MyPgsScreen} />
        </>
      )}
      <Tab.Screen name="Profile" component={ProfileScreen} />
    </Tab.Navigator>
  );
}
