import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { COLORS } from '@pg-booking/shared/theme';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { Coverable, DETACHES_COVERED_SCREENS } from './Coverable';
import { Guard } from './Guard';
import { linking } from './linking';
import { navigationRef } from './ref';
import { accessOf, SCREENS } from './screens';
import { TabNavigator } from './TabNavigator';
import type { RootParams } from './types';
import { useSessionRoutes } from './useSessionRoutes';

const Stack = createStackNavigator<RootParams>();

const THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: COLORS.brand.DEFAULT, background: COLORS.page },
};

export function RootNavigator() {
  useSessionRoutes();
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={THEME}
      linking={linking}
      documentTitle={{ formatter: () => 'PG Booking' }}
    >
      <BottomSheetModalProvider>
        <Stack.Navigator
          // Without the flex, a browser grows the page instead of scrolling inside it.
          screenOptions={{
            headerShown: false,
            cardStyle: { flex: 1 },
            detachPreviousScreen: DETACHES_COVERED_SCREENS,
          }}
          screenLayout={({ route, children }) => (
            <Coverable>
              <Guard access={accessOf(route.name)}>{children}</Guard>
            </Coverable>
          )}
        >
          <Stack.Screen name="Tabs" component={TabNavigator} />
          {SCREENS.map(({ name, component }) => (
            <Stack.Screen key={name} name={name} component={component} />
          ))}
        </Stack.Navigator>
      </BottomSheetModalProvider>
    </NavigationContainer>
  );
}
