import type { Intervention } from "../entities";

export type InterventionInput = Omit<Intervention, "revisionIds">;

export interface InterventionRepository {
  /** Oldest first. */
  listInterventions(individualId: string): Promise<Intervention[]>;
  getIntervention(id: string): Promise<Intervention | null>;
  /** Inserts or updates by ID. */
  saveIntervention(input: InterventionInput): Promise<Intervention>;
  deleteIntervention(id: string): Promise<void>;
}
