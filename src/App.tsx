import { notifyManager, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from '@/components/ErrorBoundary';
import { ErrorScreen } from '@/components/ErrorScreen';
import { iconFontAssets } from '@/components/Icon';
import { AccountProvider } from '@/contexts/AccountContext';
import { ClockProvider } from '@/contexts/ClockContext';
import { ContentProvider } from '@/contexts/ContentContext';
import { DatabaseProvider } from '@/contexts/DatabaseContext';
import { DialogProvider } from '@/contexts/DialogContext';
import { PremiumProvider } from '@/contexts/PremiumContext';
import { RemindersProvider } from '@/contexts/RemindersContext';
import { ServicesContext } from '@/contexts/ServicesContext';
import { SheetProvider } from '@/contexts/SheetContext';
import { ThemeProvider } from '@/contexts/ThemeContext';
import { ToastProvider } from '@/contexts/ToastContext';
import { useOpenDatabase } from '@/hooks/useOpenDatabase';
import { RootNavigator } from '@/navigation/RootNavigator';
import { SessionEndNotice } from '@/screens/account/SessionEndNotice';
import { type Services } from '@/services/Services';
import { fontAssets } from '@/theme/typography';

// A screen shows a change by the time its mutation resolves, not one timer later.
notifyManager.setScheduler((callback) => queueMicrotask(callback));

/** The data is local: it never goes stale by itself, and no query waits for the network. */
function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: { queries: { networkMode: 'always', staleTime: Infinity, retry: false } },
  });
}

function PresentationProviders({ children }: PropsWithChildren): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ThemeProvider>
            <StatusBar style="auto" />
            <ToastProvider>
              <DialogProvider>
                <SheetProvider>{children}</SheetProvider>
              </DialogProvider>
            </ToastProvider>
          </ThemeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

/** Renders nothing, under the splash screen, until the database and the fonts have loaded. */
function DataProviders({ children }: PropsWithChildren): ReactElement | null {
  const { data: database, isError, refetch } = useOpenDatabase();
  const [areFontsLoaded, fontError] = useFonts({ ...fontAssets, ...iconFontAssets });

  if (!areFontsLoaded && !fontError) return null;
  if (isError) {
    return (
      <ErrorScreen
        title="Couldn't open your data"
        message="Nothing has been deleted. Check that your phone has free storage, then try again."
        onRetry={refetch}
      />
    );
  }
  if (!database) return null;

  return (
    <DatabaseProvider database={database}>
      <ClockProvider>
        <ContentProvider>
          <PremiumProvider>
            <RemindersProvider>
              <AccountProvider>{children}</AccountProvider>
            </RemindersProvider>
          </PremiumProvider>
        </ContentProvider>
      </ClockProvider>
    </DatabaseProvider>
  );
}

export function App({ services }: { services: Services }): ReactElement {
  const [queryClient] = useState(createQueryClient);

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <PresentationProviders>
          <ErrorBoundary
            onError={hideSplashScreen}
            onRetry={() =>
              queryClient.removeQueries({ predicate: (query) => query.state.status === 'error' })
            }
          >
            <DataProviders>
              <RootNavigator />
              <SessionEndNotice />
            </DataProviders>
          </ErrorBoundary>
        </PresentationProviders>
      </QueryClientProvider>
    </ServicesContext>
  );
}
