import type { Intervention } from "@/types/entities";

import { indexById } from "../snapshot";
import { getLocalId, type MergeContext } from "./context";
import { mergeRecord, type MergeRules } from "./mergeRecord";

const RULES: MergeRules<"interventions"> = {
  table: "interventions",
  getContent: ({ individualId, date, kind, label }) => [individualId, date, kind, label],
};

export function planInterventions(context: MergeContext): Intervention[] {
  const localInterventions = indexById(context.local.interventions);
  return context.incoming.interventions.flatMap((intervention) => {
    const incoming = {
      ...intervention,
      individualId: getLocalId(context, intervention.individualId),
    };
    return mergeRecord(context, RULES, localInterventions.get(incoming.id), incoming) ?? [];
  });
}
