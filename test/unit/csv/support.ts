import Papa from "papaparse";

import { buildIncidentCsv } from "@/lib/csv/export/buildIncidentCsv";

export const ALL_DATES = { startDate: "2000-01-01", endDate: "2030-12-31" };

export function readRecords(text: string) {
  return Papa.parse(text, { header: true, delimiter: "," }).data;
}

export async function exportText(repositories, scope = {}) {
  return (await buildIncidentCsv(repositories, { dateRange: ALL_DATES, ...scope })).text;
}

export async function exportRecords(repositories, scope = {}) {
  return readRecords(await exportText(repositories, scope));
}
