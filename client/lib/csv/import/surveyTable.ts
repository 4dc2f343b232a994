import { REGION_CONVENTIONS } from "@/constants/regions";
import { type BatchedTask, scaleTask, visitItems } from "@/lib/batches";
import type { Region } from "@/types/settings";

import { listColumnValues } from "./columnValues";
import { listSeverityQuestions } from "./severityQuestions";
import type { ColumnField, CsvTable, ImportQuestion } from "./types";
import { DATE_ORDERS, type DateCell, type DateOrder, parseDateCell } from "../cells/date";
import { detectDurationFormat, isDurationAmbiguous } from "../cells/duration";
import { isPeriodAmbiguous, parseTimeCell, type TimeCell } from "../cells/time";

/** What can be decided only from whole columns. */
export interface TableSurvey {
  /** By cell text. Omits cells without a date. */
  dateCells: Map<string, DateCell>;
  /** By cell text or `timeText`. Omits text that is not a time. */
  timeCells: Map<string, TimeCell>;
  /** The order that fits the dates, or the suggestion when it is in question. */
  dateOrder: DateOrder;
  questions: ImportQuestion[];
}

function listTexts(table: CsvTable, field: ColumnField): string[] {
  return listColumnValues(table, table.fields.indexOf(field)).map(({ text }) => text);
}

/** The orders in which every date exists; for a column that mixes orders, those in which any does. */
function listFittingOrders(cells: DateCell[], region: Region): DateOrder[] {
  // Most dates with a two-digit year also exist year first, which few regions write.
  const isYearFirstPlausible = REGION_CONVENTIONS[region].numericDateOrder === "yearFirst";
  const orders = DATE_ORDERS.filter((order) => order !== "yearFirst" || isYearFirstPlausible);
  const orderedCells = cells.filter(({ dates }) =>
    orders.some((order) => dates[order] !== dates.dayFirst),
  );
  if (orderedCells.length === 0) {
    return ["dayFirst"];
  }
  const fittingOrders = orders.filter((order) => orderedCells.every(({ dates }) => dates[order]));
  return fittingOrders.length > 0
    ? fittingOrders
    : orders.filter((order) => orderedCells.some(({ dates }) => dates[order]));
}

function surveyDateOrder(
  dateCells: Map<string, DateCell>,
  region: Region,
): Pick<TableSurvey, "dateOrder" | "questions"> {
  const orders = listFittingOrders([...dateCells.values()], region);
  const { numericDateOrder, isMonthNameFirst } = REGION_CONVENTIONS[region];
  const preferredOrders: DateOrder[] = [
    numericDateOrder,
    isMonthNameFirst ? "monthFirst" : "dayFirst",
    ...orders,
  ];
  const dateOrder = preferredOrders.find((order) => orders.includes(order)) ?? numericDateOrder;

  const differingEntries = [...dateCells].filter(([, { dates }]) =>
    orders.some((order) => dates[order] !== dates[dateOrder]),
  );
  const exampleEntry =
    differingEntries.find(([, { dates }]) => orders.every((order) => dates[order])) ??
    differingEntries[0];
  if (!exampleEntry) {
    return { dateOrder, questions: [] };
  }
  const [example, { dates }] = exampleEntry;
  const choices = orders.map((order) => ({ order, date: dates[order] }));
  return {
    dateOrder,
    questions: [{ kind: "dateOrder", isRequired: true, example, choices, suggestion: dateOrder }],
  };
}

function listPeriodQuestions(timeCells: Map<string, TimeCell>): ImportQuestion[] {
  const notations = new Set([...timeCells.values()].map(({ start }) => start.notation));
  const is24HourColumn =
    !notations.has("12hour") &&
    [...timeCells.values()].some(({ start }) => start.minuteOfDay >= 13 * 60);
  const [example] = [...timeCells].find(([, { start }]) => isPeriodAmbiguous(start)) ?? [];
  return example === undefined || is24HourColumn
    ? []
    : [{ kind: "dayPeriod", isRequired: true, example }];
}

function listDurationQuestions(table: CsvTable): ImportQuestion[] {
  const header = table.headers[table.fields.indexOf("duration")] ?? "";
  const example = listTexts(table, "duration").find(isDurationAmbiguous);
  return example === undefined || detectDurationFormat(header)
    ? []
    : [{ kind: "durationFormat", isRequired: true, example }];
}

export function* surveyTable(table: CsvTable, region: Region): BatchedTask<TableSurvey> {
  const dateCells = new Map<string, DateCell>();
  const timeTexts = new Set(listTexts(table, "time"));
  yield 0.2;
  const dateTask = visitItems(listTexts(table, "date"), (text) => {
    const cell = parseDateCell(text);
    if (cell) {
      dateCells.set(text, cell);
      timeTexts.add(cell.timeText);
    }
  });
  yield* scaleTask(dateTask, 0.4, 0.55);

  const timeCells = new Map<string, TimeCell>();
  const timeTask = visitItems([...timeTexts], (text) => {
    // A spreadsheet may write a time with its epoch date: "30/12/1899 15:20".
    const cell = parseTimeCell(text) ?? parseTimeCell(parseDateCell(text)?.timeText ?? "");
    if (cell) {
      timeCells.set(text, cell);
    }
  });
  yield* scaleTask(timeTask, 0.55, 0.6);

  // A date column in a date-and-time format shows midnight for every row, which is not a time.
  if (
    [...dateCells.values()].every(
      ({ timeText }) => !timeText || timeCells.get(timeText)?.start.minuteOfDay === 0,
    )
  ) {
    dateCells.forEach(({ dates }, text) => dateCells.set(text, { dates, timeText: "" }));
  }

  const { dateOrder, questions } = surveyDateOrder(dateCells, region);
  const durationQuestions = listDurationQuestions(table);
  yield 0.8;
  return {
    dateCells,
    timeCells,
    dateOrder,
    questions: [
      ...questions,
      ...(table.isOwnExport ? [] : listPeriodQuestions(timeCells)),
      ...durationQuestions,
      ...listSeverityQuestions(table),
    ],
  };
}
