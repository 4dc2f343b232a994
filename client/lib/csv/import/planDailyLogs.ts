import { getDailyLogKey } from "@/lib/dailyLogs/getDailyLogKey";
import { getDoseKey } from "@/lib/dailyLogs/medicationDoses";
import type { LocalDate } from "@/types/dates";
import type { DailyLog, IntakeLevel } from "@/types/entities";

import type { AssignedRow } from "./removeDuplicates";
import type { DailyValues } from "./types";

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

/** The rows of one day combine into one log with the highest intake and every distinct dose. */
export function planDailyLogs(
  rows: AssignedRow[],
  storedLogs: ReadonlyMap<string, DailyLog>,
): DailyLogPlan {
  const logs = new Map<string, PlannedDailyLog>();
  for (const { individualId, row } of rows) {
    if (row.gluten !== "unknown" || row.casein !== "unknown" || row.medicationDoses.length > 0) {
      const key = getDailyLogKey({ individualId, date: row.localDate });
      const { gluten, casein, medicationDoses } = logs.get(key) ?? row;
      const doseKeys = medicationDoses.map(getDoseKey);
      const addedDoses = row.medicationDoses.filter((dose) => !doseKeys.includes(getDoseKey(dose)));
      logs.set(key, {
        individualId,
        date: row.localDate,
        gluten: getHigherLevel(gluten, row.gluten),
        casein: getHigherLevel(casein, row.casein),
        medicationDoses: [...medicationDoses, ...addedDoses],
      });
    }
  }
  const newDailyLogs = [...logs].filter(([key]) => !storedLogs.has(key)).map(([, log]) => log);
  return { newDailyLogs, keptDailyLogCount: logs.size - newDailyLogs.length };
}
