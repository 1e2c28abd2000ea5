import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { SplashScreen, Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { queryClient } from '../../platform/query-client';
import { fonts } from '../../ui/fonts';
import { useColors } from '../../ui/theme';
import { useRestoredSession } from './start';

void SplashScreen.preventAutoHideAsync();

export function RootLayout() {
  const colors = useColors();
  const status = useRestoredSession();
  // Text in the system's typeface is better than none.
  const [hasFonts, fontError] = useFonts(fonts);
  const isReady = status !== 'restoring' && (hasFonts || fontError !== null);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);
  if (!isReady) return null;

  return (
    <GestureHandlerRootView>
      <QueryClientProvider client={queryClient}>
        <StatusBar style="light" />
        <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.ground } }}>
          <Stack.Protected guard={status === 'signedIn'} redirectTo="sign-in">
            <Stack.Screen name="(signed-in)" options={{ animation: 'fade' }} />
          </Stack.Protected>
          <Stack.Protected guard={status === 'signedOut'} redirectTo="(signed-in)">
            <Stack.Screen name="sign-in" options={{ animation: 'fade' }} />
            <Stack.Screen name="create-account" />
            <Stack.Screen name="reset-password" />
          </Stack.Protected>
        </Stack>
      </QueryClientProvider>
    </GestureHandlerRootView>
  );
}
