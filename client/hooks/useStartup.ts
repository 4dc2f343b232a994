import Feather from "@expo/vector-icons/Feather";
import { Montserrat_400Regular } from "@expo-google-fonts/montserrat/400Regular";
import { Montserrat_500Medium } from "@expo-google-fonts/montserrat/500Medium";
import { Montserrat_600SemiBold } from "@expo-google-fonts/montserrat/600SemiBold";
import { Montserrat_700Bold } from "@expo-google-fonts/montserrat/700Bold";
import { type FetchQueryOptions, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useFonts } from "expo-font";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { useEffect } from "react";

import { openServices } from "@/lib/openServices";
import { readSettings } from "@/lib/settings/settingsStorage";
import { useSettingsStore } from "@/stores/settingsStore";
import { expireToast } from "@/stores/toastStore";
import type { RootServices, Services } from "@/types/services";

import { LIVE_QUERY_KEY, SERVICES_QUERY_KEY } from "./createQueryClient";
import { prefetchIndividuals } from "./useIndividuals";

const FONTS = {
  Montserrat_400Regular,
  Montserrat_500Medium,
  Montserrat_600SemiBold,
  Montserrat_700Bold,
  ...Feather.font,
};

interface Startup {
  /** True once fonts, settings and the database have each loaded or failed. */
  isSettled: boolean;
  servicesQuery: UseQueryResult<Services>;
}

export function createServicesQuery(rootServices: RootServices): FetchQueryOptions<Services> {
  return {
    queryKey: [SERVICES_QUERY_KEY],
    queryFn: async ({ client }) => {
      // After a recovery, cached results and a pending Undo belong to the previous database.
      client.removeQueries({ queryKey: [LIVE_QUERY_KEY] });
      expireToast();
      const settingsPromise = readSettings(rootServices.adapters);
      // The failure screen needs the settings too, because the app lock covers it.
      const services = await openServices(rootServices).finally(async () =>
        useSettingsStore.setState(await settingsPromise),
      );
      // Otherwise the home screen renders its loading state after the splash screen hides.
      await prefetchIndividuals(client, services.repositories);
      return services;
    },
    structuralSharing: false,
  };
}

/** Loads fonts, settings and the database behind the splash screen. */
export function useStartup(rootServices: RootServices): Startup {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const servicesQuery = useQuery({ ...createServicesQuery(rootServices), retryOnMount: false });
  const isSettled = (areFontsLoaded || fontError !== null) && !servicesQuery.isPending;

  useEffect(() => {
    if (isSettled) {
      hideSplashScreen();
    }
  }, [isSettled]);

  return { isSettled, servicesQuery };
}
