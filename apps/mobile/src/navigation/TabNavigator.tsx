import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useSession } from '@/hooks/useSession';
import { ProfileScreen } from '@/screens/common/ProfileScreen';
import { OwnerHomeScreen } from '@/screens/owner/OwnerHomeScreen';
import { WhoOwesScreen } from '@/screens/owner/WhoOwesScreen';
import { ExploreScreen } from '@/screens/seeker/ExploreScreen';
import { MyPgsScreen } from '@/screens/seeker/MyPgsScreen';
import { Guard } from './Guard';
import { TabBar, TABS } from './TabBar';
import type { TabParams } from './types';

const Tab = createBottomTabNavigator<TabParams>();

const MY_PGS = { title: 'My PGs', invitation: 'Your requests, stays and dues appear here.' };
const PROFILE = { title: 'Profile', invitation: 'Book a stay, or list a PG of your own.' };

export function TabNavigator() {
  const { isOwner } = useSession();
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={({ route }) => ({ headerShown: false, title: TABS[route.name].label })}
    >
      {isOwner ? (
        <>
          <Tab.Screen name="OwnerHome" component={OwnerHomeScreen} />
          <Tab.Screen name="WhoOwes" component={WhoOwesScreen} />
        </>
      ) : (
        <>
          <Tab.Screen name="Explore" component={ExploreScreen} />
          <Tab.Screen
            name="MyPgs"
            component={MyPgsScreen}
            layout={({ children }) => (
              <Guard access="signedIn" tab={MY_PGS}>
                {children}
              </Guard>
            )}
          />
        </>
      )}
      <Tab.Screen
        name="Profile"
        component={ProfileScreen}
        layout={({ children }) => (
          <Guard access="signedIn" tab={PROFILE}>
            {children}
          </Guard>
        )}
      />
    </Tab.Navigator>
  );
}
