import type { IntakeLevel, SleepQuality } from "@/types/entities";
import type { Repositories } from "@/types/repositories";

import type { ExportScope } from "./types";

/** Names by ID of the individuals in `scope`. */
export async function readIndividualNames(
  repositories: Repositories,
  { individualId }: ExportScope,
): Promise<Map<string, string>> {
  const individuals = await repositories.individuals.listIndividuals();
  return new Map(
    individuals
      .filter(({ id }) => individualId === undefined || id === individualId)
      .map(({ id, name }) => [id, name]),
  );
}

export function formatLevel(level: IntakeLevel | SleepQuality = "unknown"): string | null {
  return level === "unknown" ? null : level;
}
