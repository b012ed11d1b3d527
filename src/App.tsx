import '../global.css';

import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { PortalHost } from 'heroui-native/portal';
import { HeroUINativeProviderRaw } from 'heroui-native/provider-raw';
import { useEffect, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useUniwind } from 'uniwind';

import { startUp } from '@/actions/startup.actions';
import { RootStack } from '@/navigation/RootStack';
import { queryClient } from '@/queries/client';
import { FailureScreen } from '@/screens/failure/Failure.screen';
import { holdSplash, releaseSplash } from '@/services/appearance.service';
import { reportError } from '@/services/log.service';
import { useStartup } from '@/stores/startup.store';

const FONTS = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold };
const HEROUI = { devInfo: { stylingPrinciples: false } };

holdSplash();

function Journal(): ReactElement | null {
  const { status, cause } = useStartup();
  const [hasFonts, fontError] = useFonts(FONTS);
  const isLoading = status === 'closed' || status === 'opening' || !(hasFonts || fontError);

  useEffect(() => void startUp(), []);
  useEffect(() => {
    if (!isLoading) releaseSplash();
  }, [isLoading]);

  if (isLoading) return null;
  if (status !== 'ready')
    return <FailureScreen reason={status} cause={cause} onRetry={() => void startUp()} />;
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
    </ErrorBoundary>
  );
}

export function App(): ReactElement {
  const { theme } = useUniwind();
  return (
    <GestureHandlerRootView>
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
