import type { Draft } from "../entities";

export type DraftInput = Omit<Draft, "updatedAt">;

export interface DraftRepository {
  /** Newest first. */
  listDrafts(individualId: string): Promise<Draft[]>;
  getDraft(id: string): Promise<Draft | null>;
  /** Inserts or updates by ID. Media can reference a draft only after it is saved. */
  saveDraft(input: DraftInput): Promise<void>;
  /** Deletes the draft and its media. Returns the paths enqueued for deletion. */
  deleteDraft(id: string): Promise<string[]>;
}
