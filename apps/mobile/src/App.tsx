import { Onest_400Regular } from '@expo-google-fonts/onest/400Regular';
import { Onest_500Medium } from '@expo-google-fonts/onest/500Medium';
import { Onest_600SemiBold } from '@expo-google-fonts/onest/600SemiBold';
import { Onest_700Bold } from '@expo-google-fonts/onest/700Bold';
import Constants from 'expo-constants';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { CrashBoundary } from '@/components/common/CrashBoundary';
import { PushListener } from '@/components/common/PushListener';
import { ConfirmProvider, Toasts } from '@/components/ui';
import { RootNavigator } from '@/navigation/RootNavigator';
import { startCrashReports } from '@/services/crashReports';
import { createStore, useAppSelector } from '@/store';
import { followConnection } from '@/store/followConnection';
import { followSession } from '@/store/followSession';

void SplashScreen.preventAutoHideAsync();
void startCrashReports(Constants.expoConfig?.extra?.sentryDsn);

function Pages() {
  const [hasFonts, fontError] = useFonts({
    Onest_400Regular,
    Onest_500Medium,
    Onest_600SemiBold,
    Onest_700Bold,
  });
  const isRestored = useAppSelector((state) => state.session.isRestored);
  const isReady = isRestored && (hasFonts || fontError !== null);

  useEffect(() => {
    if (isReady) void SplashScreen.hideAsync();
  }, [isReady]);

  return isReady ? (
    <>
      <RootNavigator />
      <PushListener />
    </>
  ) : null;
}

export function App() {
  const [store] = useState(createStore);
  useEffect(() => followSession(store), [store]);
  useEffect(() => followConnection(store), [store]);

  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <SafeAreaProvider>
        <Provider store={store}>
          <StatusBar style="dark" />
          <View className="flex-1 items-center bg-well">
            <View className="w-full max-w-[520px] flex-1 overflow-hidden bg-page">
              <ConfirmProvider>
                <CrashBoundary>
                  <Pages />
                </CrashBoundary>
              </ConfirmProvider>
              <Toasts />
            </View>
          </View>
        </Provider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
