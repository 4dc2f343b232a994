import type { PaperSize, Region, Spelling } from "@/types/settings";

export interface RegionConventions {
  /** Field order of an all-numeric date. */
  numericDateOrder: "dayFirst" | "monthFirst" | "yearFirst";
  /** True when a month name precedes the day, as in "June 3". */
  isMonthNameFirst: boolean;
  is24Hour: boolean;
  /** 0 is Sunday. Follows CLDR. */
  firstWeekday: 0 | 1;
  spelling: Spelling;
  paperSize: PaperSize;
}

export const REGIONS = [
  "AU",
  "CA",
  "IN",
  "IE",
  "NZ",
  "ZA",
  "GB",
  "US",
] as const satisfies readonly Region[];

export const FALLBACK_REGION: Region = "GB";

const GB_CONVENTIONS: RegionConventions = {
  numericDateOrder: "dayFirst",
  isMonthNameFirst: false,
  is24Hour: true,
  firstWeekday: 1,
  spelling: "en-GB",
  paperSize: "A4",
};

const US_CONVENTIONS: RegionConventions = {
  numericDateOrder: "monthFirst",
  isMonthNameFirst: true,
  is24Hour: false,
  firstWeekday: 0,
  spelling: "en-US",
  paperSize: "Letter",
};

export const REGION_CONVENTIONS: Record<Region, RegionConventions> = {
  AU: { ...GB_CONVENTIONS, is24Hour: false },
  CA: { ...US_CONVENTIONS, numericDateOrder: "yearFirst", spelling: "en-CA" },
  GB: GB_CONVENTIONS,
  IE: GB_CONVENTIONS,
  IN: { ...GB_CONVENTIONS, is24Hour: false, firstWeekday: 0 },
  NZ: { ...GB_CONVENTIONS, is24Hour: false },
  US: US_CONVENTIONS,
  ZA: { ...GB_CONVENTIONS, numericDateOrder: "yearFirst", firstWeekday: 0 },
};
