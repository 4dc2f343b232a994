import { MAX_DURATION_MIN } from "@/constants/limits";

import type { RowContext } from "./rowContext";
import type { ColumnField, IncidentCsvRow, RowProblem } from "./types";
import { isDateWithoutYear } from "../cells/date";
import { removePlaceholder } from "../cells/placeholder";
import { countMinutesBetween, formatClockTime, parseTimeCell } from "../cells/time";

interface Timing extends Pick<IncidentCsvRow, "localDate" | "localTime" | "durationMin"> {
  /** Fields whose text is kept in the note, such as a time of "After lunch". */
  overflowFields: ColumnField[];
}

function describeDateProblem(value: string): RowProblem {
  if (value === "") {
    return { reason: "missingDate", value };
  }
  return { reason: isDateWithoutYear(value) ? "missingYear" : "invalidDate", value };
}

/** Reads the date, time, end time and duration of a row. */
export function parseTiming(cells: string[], context: RowContext): Timing | RowProblem {
  const getText = (field: ColumnField): string =>
    removePlaceholder(cells[context.fields.indexOf(field)] ?? "");
  const overflowFields: ColumnField[] = [];

  const dateCell = context.dateCells.get(getText("date"));
  const localDate = dateCell?.dates[context.dateOrder];
  if (!dateCell || !localDate) {
    return describeDateProblem(getText("date"));
  }

  const timeText = getText("time") || dateCell.timeText;
  const timeCell = context.timeCells.get(timeText);
  if (!timeCell && /^[\d\s:.,-]+([ap]m)?$/i.test(timeText)) {
    return { reason: "invalidTime", value: timeText };
  }
  if (!timeCell && timeText !== "") {
    overflowFields.push(getText("time") ? "time" : "date");
  }
  const localTime = timeCell ? formatClockTime(timeCell.start, context.dayPeriod) : null;
  if (`${localDate} ${localTime ?? "00:00"}` > context.latestStart) {
    return { reason: "futureStart", value: `${getText("date")} ${getText("time")}`.trim() };
  }

  const durationText = getText("duration");
  const statedMin = context.parseDuration(durationText);
  if (statedMin !== null && (statedMin < 0 || statedMin > MAX_DURATION_MIN)) {
    return { reason: "durationOutOfRange", value: durationText };
  }
  if (statedMin === null && durationText !== "") {
    overflowFields.push("duration");
  }

  const endText = getText("endTime");
  const endTime = endText ? parseTimeCell(endText)?.start : timeCell?.end;
  const elapsedMin = timeCell && endTime ? countMinutesBetween(timeCell.start, endTime) : null;
  const durationMin =
    statedMin ?? (elapsedMin !== null && elapsedMin <= MAX_DURATION_MIN ? elapsedMin : null);
  if ((endText || endTime) && (elapsedMin === null || elapsedMin !== durationMin)) {
    overflowFields.push(endText ? "endTime" : "time");
  }
  return { localDate, localTime, durationMin, overflowFields };
}
