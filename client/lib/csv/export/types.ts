import type { DateRange } from "@/types/dates";

/** What one row of the file represents. */
export type ExportLayout = "incidents" | "days";

export interface ExportScope {
  /** Omitted to export every individual. */
  individualId?: string;
  dateRange: DateRange;
}

export interface CsvExport {
  text: string;
  /** The distinct labels, medications and note excerpts that `text` contains. */
  userTexts: string[];
}
