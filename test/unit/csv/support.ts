import Papa from "papaparse";

import { runTaskSync } from "@/lib/batches";
import { buildIncidentCsv } from "@/lib/csv/export/buildIncidentCsv";
import { commitImport } from "@/lib/csv/import/commitImport";
import { listFileNames, suggestNameTargets } from "@/lib/csv/import/nameTargets";
import { planImport } from "@/lib/csv/import/planImport";
import { readTable } from "@/lib/csv/import/readTable";
import { surveyTable } from "@/lib/csv/import/surveyTable";
import { parseIncidentCsv } from "@/lib/csv/parseIncidentCsv";

export const ALL_DATES = { startDate: "2000-01-01", endDate: "2999-12-31" };

export function readRecords(text: string) {
  return Papa.parse(text, { header: true, delimiter: "," }).data;
}

export async function exportText(repositories, scope = {}) {
  return (await buildIncidentCsv(repositories, { dateRange: ALL_DATES, ...scope })).text;
}

export async function exportRecords(repositories, scope = {}) {
  return readRecords(await exportText(repositories, scope));
}

export function parseText(text: string, options = {}) {
  return parseIncidentCsv(Buffer.from(text), { region: "GB", ...options });
}

/** Parses a file of `records`, which have a valid Date, Severity and Behaviour by default. */
export function parseRecords(records: object[], options = {}) {
  const defaults = { Date: "2026-06-03", Severity: "Mild", Behaviour: "Crying" };
  return parseText(Papa.unparse(records.map((record) => ({ ...defaults, ...record }))), options);
}

export function parseColumn(header: string, cells: string[], options = {}) {
  return parseRecords(
    cells.map((cell) => ({ [header]: cell })),
    options,
  );
}

export function parseRow(record: object, options = {}) {
  return parseRecords([record], options).rows[0];
}

/** Unknown names become new individuals, unless `overrides` has `nameTargets`. */
export async function planText({ repositories }, text: string, overrides = {}) {
  const table = runTaskSync(readTable(Buffer.from(text)));
  const individuals = await repositories.individuals.listIndividuals();
  return planImport(repositories, {
    table,
    survey: runTaskSync(surveyTable(table, "GB")),
    parseOptions: { region: "GB" },
    nameTargets: suggestNameTargets(listFileNames(table), individuals, true),
    ...overrides,
  });
}

export async function importText(device, text: string) {
  return commitImport(device, await planText(device, text));
}
