export type HelpPageId =
  | "logging"
  | "severity"
  | "categories"
  | "dailyLog"
  | "notes"
  | "media"
  | "individuals"
  | "records"
  | "charts"
  | "comparisons"
  | "report"
  | "spreadsheets"
  | "backup"
  | "exchange"
  | "appLock"
  | "privacy"
  | "medicalAdvice";

/** In `steps` and `paragraphs`, `**` encloses the exact label of a control. */
export interface HelpSection {
  heading: string;
  steps?: readonly string[];
  paragraphs?: readonly string[];
  /** Further words that find this section. Never displayed. */
  keywords?: string;
}

export interface HelpPage {
  title: string;
  summary: string;
  sections: readonly HelpSection[];
}
