import { type QueryClient, QueryClientProvider, useQueryClient } from "@tanstack/react-query";
import { preventAutoHideAsync } from "expo-splash-screen";
import { type ReactElement, type ReactNode, useState } from "react";
import { ErrorBoundary } from "react-error-boundary";

import { AppFrame } from "@/components/AppFrame";
import { LocaleProvider } from "@/contexts/LocaleContext";
import { AdaptersContext, ServicesContext } from "@/contexts/ServicesContext";
import { createQueryClient, refreshQueries } from "@/hooks/createQueryClient";
import { useForegroundEffect } from "@/hooks/useForegroundEffect";
import { createServicesQuery, useStartup } from "@/hooks/useStartup";
import { AppNavigation } from "@/navigation/AppNavigation";
import { StartupFailureNavigation } from "@/navigation/StartupFailureNavigation";
import { AppLockGate } from "@/screens/appLock/AppLockGate";
import { CrashScreen } from "@/screens/startup/CrashScreen";
import type { RootServices } from "@/types/services";

void preventAutoHideAsync();

interface AppProps {
  services: RootServices;
}

function StartupGate({ services }: AppProps): ReactNode {
  const { isSettled, servicesQuery } = useStartup(services);
  const queryClient = useQueryClient();
  // Other apps can change device data, such as contacts, while this one is in the background.
  useForegroundEffect(() => void refreshQueries(queryClient));

  if (!isSettled) {
    return null;
  }
  // The failure screen can share the database file, so the lock covers it too.
  return (
    <AppLockGate>
      {servicesQuery.isSuccess ? (
        <ServicesContext value={servicesQuery.data}>
          <AppNavigation />
        </ServicesContext>
      ) : (
        <StartupFailureNavigation
          rootServices={services}
          error={servicesQuery.error}
          onRetry={() => servicesQuery.refetch()}
        />
      )}
    </AppLockGate>
  );
}

/** Starts opening the database, so that it overlaps the first render. */
function startServices(services: RootServices): QueryClient {
  const queryClient = createQueryClient();
  void queryClient.prefetchQuery(createServicesQuery(services));
  return queryClient;
}

/** The root component. Each entry point supplies its own adapters and database through `services`. */
export function App({ services }: AppProps): ReactElement {
  const [queryClient] = useState(() => startServices(services));
  return (
    <AdaptersContext value={services.adapters}>
      <QueryClientProvider client={queryClient}>
        <LocaleProvider>
          <AppFrame>
            <ErrorBoundary FallbackComponent={CrashScreen}>
              <StartupGate services={services} />
            </ErrorBoundary>
          </AppFrame>
        </LocaleProvider>
      </QueryClientProvider>
    </AdaptersContext>
  );
}
