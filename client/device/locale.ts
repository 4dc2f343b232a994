import { getLocales } from "expo-localization";

import type { LocaleAdapter } from "@/types/adapters/system";

export const localeAdapter: LocaleAdapter = {
  getRegionCode: () => getLocales()[0].regionCode,
};
