import '../global.css';

import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { QueryClientProvider } from '@tanstack/react-query';
import { loadAsync, useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { PortalHost } from 'heroui-native/portal';
import { HeroUINativeProviderRaw } from 'heroui-native/provider-raw';
import { useEffect, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useUniwind } from 'uniwind';

import { followDevice } from '@/actions/device.actions';
import { startUp } from '@/actions/startup.actions';
import { RootStack } from '@/navigation/RootStack';
import { WhenOpen } from '@/navigation/WhenOpen';
import { queryClient } from '@/queries/client';
import { FailureScreen } from '@/screens/failure/Failure.screen';
import { holdSplash, releaseSplash } from '@/services/appearance.service';
import { reportError } from '@/services/log.service';
import { noteTouch } from '@/stores/idle.store';
import { isFailure, useStartup } from '@/stores/startup.store';

const FONTS = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold };
const HEROUI = { devInfo: { stylingPrinciples: false } };

holdSplash();
loadAsync(FONTS).catch((cause) => reportError('load the fonts', cause));

/** Mounted along with the first screen. */
function Running(): null {
  useEffect(() => {
    releaseSplash();
    return followDevice();
  }, []);
  return null;
}

function Journal(): ReactElement | null {
  const failure = useStartup(({ status }) => (isFailure(status) ? status : null));
  const cause = useStartup((startup) => startup.cause);
  const [hasFonts, fontError] = useFonts(FONTS);
  useEffect(() => void startUp(), []);

  if (!hasFonts && !fontError) return null;
  if (failure)
    return <FailureScreen reason={failure} cause={cause} onRetry={() => void startUp()} />;
  return (
    <ErrorBoundary
      onError={(error) => reportError('draw a screen', error)}
      fallbackRender={({ error, resetErrorBoundary }) => (
        <FailureScreen reason="render" cause={error} onRetry={resetErrorBoundary} />
      )}
    >
      <QueryClientProvider client={queryClient}>
        <RootStack />
      </QueryClientProvider>
      <PortalHost />
      <WhenOpen>
        <Running />
      </WhenOpen>
    </ErrorBoundary>
  );
}

/** Sees every touch on its way to a control, and claims none. */
function watchTouch(): boolean {
  noteTouch();
  return false;
}

export function App(): ReactElement {
  const { theme } = useUniwind();
  return (
    <GestureHandlerRootView onStartShouldSetResponderCapture={watchTouch}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <HeroUINativeProviderRaw config={HEROUI}>
            <StatusBar style={theme === 'dark' ? 'light' : 'dark'} />
            <Journal />
          </HeroUINativeProviderRaw>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
