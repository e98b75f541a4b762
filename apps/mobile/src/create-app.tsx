import '../global.css';
import './core/i18n';
import { QueryClientProvider } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import {
  useEffect,
  useState,
  type ComponentType,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { queryClient } from './core/api/query-client';
import { useLiveEvents } from './core/api/use-live-events';
import { AppNavigator } from './core/navigation/app-navigator';
import type { PushGateway } from './core/push-gateway.port';
import { startUp } from './core/start-up';
import { PushListener } from './notification/push-listener';
import { KeyboardProvider } from './ui/keyboard';
import { ToastHost } from './ui/Toast';
import { useWatchlistSync } from './watchlist/use-watchlist-sync';

interface AppParts {
  apiUrl: string;
  push?: PushGateway;
}

function RunningApp(): ReactNode {
  useLiveEvents();
  useWatchlistSync();
  return (
    <>
      <StatusBar style="auto" />
      <AppNavigator onReady={SplashScreen.hide} />
      <ToastHost />
    </>
  );
}

/** The app's children are drawn over it, with its providers. */
export function createApp({ apiUrl, push }: AppParts): ComponentType<PropsWithChildren> {
  void SplashScreen.preventAutoHideAsync();
  const started = startUp(apiUrl);

  return function App({ children }: PropsWithChildren): ReactNode {
    const [ready, setReady] = useState(false);
    useEffect(() => void started.then(() => setReady(true)), []);
    return (
      <SafeAreaProvider>
        <KeyboardProvider>
          <QueryClientProvider client={queryClient}>
            {ready && <RunningApp />}
            {ready && push && <PushListener gateway={push} />}
            {ready && children}
          </QueryClientProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    );
  };
}
