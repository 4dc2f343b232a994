import { SEVERITIES } from "@/constants/severities";
import type { Individual } from "@/types/entities";
import type { IndividualMatch } from "@/types/merge";

import { indexById } from "../snapshot";
import { createLinkLookup } from "./aliases";
import { countOutcome, getLocalPath, type MergeContext } from "./context";
import { type MergeRules, mergeVersions } from "./mergeRecord";
import { hasAllRevisions, hasCommonRevision } from "./revisions";

const RULES: MergeRules<"individuals"> = {
  table: "individuals",
  getContent: ({ name, birthDate, severityDescriptions }) => [
    name,
    birthDate,
    SEVERITIES.map((severity) => severityDescriptions[severity]),
  ],
  combineVersions: (preferred, other) => ({
    ...preferred,
    birthDate: preferred.birthDate ?? other.birthDate,
    severityDescriptions: { ...other.severityDescriptions, ...preferred.severityDescriptions },
  }),
};

/** Matches by ID or by the user's decision. A name is never evidence: two pupils can share one. */
function matchIndividuals(context: MergeContext): IndividualMatch[] {
  const { local, incoming, decisions } = context;
  const findLinked = createLinkLookup(context, indexById(local.individuals));
  const linkedIndividuals = incoming.individuals.map(({ id }) => findLinked(id));
  const candidates = local.individuals.filter((row) => !linkedIndividuals.includes(row));

  return incoming.individuals.map((individual, index) => {
    const linked = linkedIndividuals[index];
    const chosen = candidates.find(({ id }) => id === decisions.individualIds[individual.id]);
    return linked
      ? { incoming: individual, local: linked, candidates: [] }
      : { incoming: individual, local: chosen ?? null, candidates };
  });
}

/** False when the incoming photo can be one that the user removed from this device. */
function shouldAdoptPhoto(context: MergeContext, local: Individual, incoming: Individual): boolean {
  const isCurrentBackup = context.manifest.kind === "full" && hasAllRevisions(incoming, local);
  return local.photoUri === null && (isCurrentBackup || !hasCommonRevision(local, incoming));
}

function mergeIndividual(
  context: MergeContext,
  local: Individual,
  incoming: Individual,
): Individual {
  // Each caregiver has their own name for the individual, such as "Maya R." in a class.
  const isOwnBackup = context.manifest.kind === "full" && incoming.id === local.id;
  const merged = mergeVersions(context, RULES, local, {
    ...local,
    name: isOwnBackup ? incoming.name : local.name,
    birthDate: incoming.birthDate,
    severityDescriptions: incoming.severityDescriptions,
    revisionIds: incoming.revisionIds,
  });
  const { photoUri } = shouldAdoptPhoto(context, local, incoming) ? incoming : local;
  return { ...(merged ?? local), photoUri };
}

export function planIndividuals(context: MergeContext): Individual[] {
  const changes = new Map<string, Individual>();
  context.summary.individualMatches = matchIndividuals(context);

  for (const match of context.summary.individualMatches) {
    const incoming = {
      ...match.incoming,
      photoUri: getLocalPath(context, match.incoming.photoUri),
    };
    if (match.local) {
      const { id } = match.local;
      context.localIds.set(incoming.id, id);
      changes.set(id, mergeIndividual(context, changes.get(id) ?? match.local, incoming));
    } else {
      countOutcome(context, "individuals", "new");
      changes.set(incoming.id, incoming);
    }
  }
  return [...changes.values()];
}
