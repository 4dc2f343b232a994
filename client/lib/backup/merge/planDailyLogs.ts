import { createId } from "@/lib/createId";
import { getDailyLogKey } from "@/lib/dailyLogs/getDailyLogKey";
import { getDoseKey } from "@/lib/dailyLogs/medicationDoses";
import type { DailyLog } from "@/types/entities";

import { combineDailyLogs } from "./combineDailyLogs";
import { countOutcome, getLocalId, type MergeContext } from "./context";
import { type MergeRules, mergeVersions, offerRestore } from "./mergeRecord";

const RULES: MergeRules<"dailyLogs"> = {
  table: "dailyLogs",
  getContent: ({ gluten, casein, sleep, medicationDoses }) => [
    gluten,
    casein,
    sleep,
    medicationDoses.map(getDoseKey).sort(),
  ],
  combineVersions: combineDailyLogs,
};

/** A log has a different ID on each device that created one, so its revisions identify it. */
function isDeletedLocally(
  { tombstoneIds }: MergeContext,
  local: DailyLog | undefined,
  incoming: DailyLog,
): boolean {
  return incoming.revisionIds.some(
    (id) => tombstoneIds.has(id) && !local?.revisionIds.includes(id),
  );
}

/** Matches by individual and date. */
export async function planDailyLogs(context: MergeContext): Promise<DailyLog[]> {
  const localLogs = new Map(context.local.dailyLogs.map((row) => [getDailyLogKey(row), row]));
  const localLogIds = new Set(context.local.dailyLogs.map(({ id }) => id));
  const changes = new Map<string, DailyLog>();

  function mergeDailyLog(local: DailyLog | undefined, incoming: DailyLog): DailyLog | null {
    if (
      isDeletedLocally(context, local, incoming) &&
      !offerRestore(context, "dailyLogs", incoming)
    ) {
      return null;
    }
    if (local) {
      return mergeVersions(context, RULES, local, { ...incoming, id: local.id });
    }
    countOutcome(context, "dailyLogs", "new");
    // An upsert with the ID of another individual's log would overwrite that log.
    return localLogIds.has(incoming.id) ? { ...incoming, id: createId() } : incoming;
  }

  await context.iterateRows(context.incoming.dailyLogs, (dailyLog) => {
    const incoming = { ...dailyLog, individualId: getLocalId(context, dailyLog.individualId) };
    const key = getDailyLogKey(incoming);
    const merged = mergeDailyLog(changes.get(key) ?? localLogs.get(key), incoming);
    if (merged) {
      changes.set(key, merged);
    }
  });
  return [...changes.values()];
}
