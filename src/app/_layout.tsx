import '../../global.css';
import '@/components/ui/interop';

import { Stack } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { STACK_OPTIONS } from '@/components/layout/stackOptions';
import { ToastHost } from '@/components/ui/ToastHost';
import { useLanguagePreference } from '@/hooks/useLanguage';
import { useLaunch } from '@/hooks/useLaunch';
import { useSessionStore } from '@/stores/sessionStore';

export { ErrorScreen as ErrorBoundary } from '@/components/layout/ErrorScreen';

void preventAutoHideAsync();

export default function RootLayout() {
  const isReady = useLaunch();
  const isSignedIn = useSessionStore((state) => state.account !== null);
  useLanguagePreference();
  if (!isReady) return null;

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <StatusBar style="dark" />
        <Stack screenOptions={STACK_OPTIONS}>
          <Stack.Protected guard={isSignedIn}>
            <Stack.Screen name="(main)" options={{ animation: 'fade' }} />
          </Stack.Protected>
          <Stack.Protected guard={!isSignedIn}>
            <Stack.Screen name="(auth)" options={{ animation: 'fade' }} />
          </Stack.Protected>
        </Stack>
        <ToastHost />
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
