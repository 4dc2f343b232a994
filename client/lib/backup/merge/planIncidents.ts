import { CATEGORY_KINDS } from "@/constants/categoryKinds";
import { buildCategoryIds, getCategoryIds } from "@/lib/categories/incidentCategoryIds";
import type { Incident } from "@/types/entities";

import { indexById } from "../snapshot";
import { getLocalId, type MergeContext } from "./context";
import { mergeRecord, type MergeRules } from "./mergeRecord";

const RULES: MergeRules<"incidents"> = {
  table: "incidents",
  getContent: (incident) => [
    incident.individualId,
    incident.startAt,
    incident.utcOffsetMin,
    incident.isTimeKnown,
    incident.durationMin,
    incident.severity,
    CATEGORY_KINDS.flatMap((kind) => getCategoryIds(incident, kind)).sort(),
  ],
};

function mapToLocalIds(context: MergeContext, incident: Incident): Incident {
  const categoryIds = buildCategoryIds((kind) =>
    getCategoryIds(incident, kind)
      .map((id) => getLocalId(context, id))
      // Two incoming categories can match one local category.
      .filter((id, index, ids) => ids.indexOf(id) === index),
  );
  return { ...incident, ...categoryIds, individualId: getLocalId(context, incident.individualId) };
}

export async function planIncidents(context: MergeContext): Promise<Incident[]> {
  const localIncidents = indexById(context.local.incidents);
  const changes: Incident[] = [];

  await context.iterateRows(context.incoming.incidents, (incident) => {
    const local = localIncidents.get(incident.id);
    // A forwarded incident keeps the name of its first sender.
    const receivedFrom = local
      ? local.receivedFrom
      : (incident.receivedFrom ?? context.manifest.senderName);
    const incoming = { ...mapToLocalIds(context, incident), receivedFrom };
    const merged = mergeRecord(context, RULES, local, incoming);
    if (merged) {
      changes.push(merged);
    }
  });
  return changes;
}
