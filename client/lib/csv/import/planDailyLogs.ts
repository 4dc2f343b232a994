import { type BatchedTask, visitItems } from "@/lib/batches";
import { getDailyLogKey } from "@/lib/dailyLogs/getDailyLogKey";
import { getDoseKey } from "@/lib/dailyLogs/medicationDoses";
import type { LocalDate } from "@/types/dates";
import type { DailyLog, IntakeLevel } from "@/types/entities";

import type { AssignedRow } from "./removeDuplicates";
import type { DailyValues } from "./types";
import type { DoseValues } from "../cells/medications";

const ASCENDING_LEVELS: IntakeLevel[] = ["unknown", "none", "some", "high"];

export interface PlannedDailyLog extends DailyValues {
  individualId: string;
  date: LocalDate;
}

export interface DailyLogPlan {
  newDailyLogs: PlannedDailyLog[];
  /** Days with daily values in the file whose stored log stays unchanged. */
  keptDailyLogCount: number;
}

function getHigherLevel(first: IntakeLevel, second: IntakeLevel): IntakeLevel {
  return ASCENDING_LEVELS.indexOf(first) > ASCENDING_LEVELS.indexOf(second) ? first : second;
}

function mergeDoses(doses: DoseValues[], rowDoses: DoseValues[]): DoseValues[] {
  // The memoized parser returns one array for equal cells, which most rows of a day have.
  if (doses === rowDoses) {
    return doses;
  }
  const doseKeys = doses.map(getDoseKey);
  return [...doses, ...rowDoses.filter((dose) => !doseKeys.includes(getDoseKey(dose)))];
}

/** The rows of one day combine into one log with the highest intake and every distinct dose. */
export function* planDailyLogs(
  rows: AssignedRow[],
  storedLogs: ReadonlyMap<string, DailyLog>,
): BatchedTask<DailyLogPlan> {
  const logs = new Map<string, PlannedDailyLog>();
  yield* visitItems(rows, ({ individualId, row }) => {
    if (row.gluten !== "unknown" || row.casein !== "unknown" || row.medicationDoses.length > 0) {
      const key = getDailyLogKey({ individualId, date: row.localDate });
      const { gluten, casein, medicationDoses } = logs.get(key) ?? row;
      logs.set(key, {
        individualId,
        date: row.localDate,
        gluten: getHigherLevel(gluten, row.gluten),
        casein: getHigherLevel(casein, row.casein),
        medicationDoses: mergeDoses(medicationDoses, row.medicationDoses),
      });
    }
  });
  const newDailyLogs = [...logs].filter(([key]) => !storedLogs.has(key)).map(([, log]) => log);
  return { newDailyLogs, keptDailyLogCount: logs.size - newDailyLogs.length };
}
