import { getLocales, type Locale } from "expo-localization";

import { localeAdapter } from "@/device/locale";

jest.mock("expo-localization");

it.each(["NZ", null])("returns the first locale's region code %p", (regionCode) => {
  jest
    .mocked(getLocales)
    .mockReturnValue([{ regionCode } as Locale, { regionCode: "US" } as Locale]);

  expect(localeAdapter.getRegionCode()).toBe(regionCode);
});
