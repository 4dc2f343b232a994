import type { TFunction } from "i18next";

import type { ImportOutcome } from "./importMedia";

const FAILURES = ["tooLong", "unknownDuration", "storageFull", "unreadable"] as const;

/** States how many items were added and each cause of failure. Null when there is neither. */
export function describeImport(
  t: TFunction,
  outcomes: ImportOutcome[],
): { message: string; tone: "success" | "error" } | null {
  const addedCount = outcomes.filter((outcome) => outcome === "added").length;
  const causes: string[] = FAILURES.filter((failure) => outcomes.includes(failure)).map((failure) =>
    t(`media.import.${failure}`),
  );
  if (addedCount === 0) {
    return causes.length === 0 ? null : { message: causes.join(" "), tone: "error" };
  }
  const summary =
    addedCount === outcomes.length
      ? t("media.import.added", { count: addedCount })
      : t("media.import.partlyAdded", { addedCount, totalCount: outcomes.length });
  return { message: [summary, ...causes].join(" "), tone: causes.length ? "error" : "success" };
}
