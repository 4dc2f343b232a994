import type { HelpPageId } from "@/types/help";
import type { IconName } from "@/types/icons";

export const HELP_GROUPS = [
  {
    id: "logging",
    pageIds: ["logging", "severity", "categories", "dailyLog", "notes", "media", "individuals"],
  },
  { id: "patterns", pageIds: ["records", "charts", "comparisons", "medicalAdvice"] },
  {
    id: "sharing",
    pageIds: ["report", "spreadsheets", "backup", "exchange", "appLock", "privacy"],
  },
] as const satisfies readonly { id: string; pageIds: readonly HelpPageId[] }[];

export const HELP_PAGE_IDS: HelpPageId[] = HELP_GROUPS.flatMap(({ pageIds }) => pageIds);

export const HELP_PAGE_ICONS: Record<HelpPageId, IconName> = {
  logging: "plus-circle",
  severity: "sliders",
  categories: "grid",
  dailyLog: "sun",
  notes: "edit-3",
  media: "image",
  individuals: "users",
  records: "calendar",
  charts: "bar-chart-2",
  comparisons: "flag",
  medicalAdvice: "heart",
  report: "file-text",
  spreadsheets: "share",
  backup: "archive",
  exchange: "send",
  appLock: "lock",
  privacy: "shield",
};
