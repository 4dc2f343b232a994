import type { Media } from "../entities";
import type { PageRequest } from "../pagination";

export type MediaInput = Omit<Media, "revisionIds">;

/** Only the `draftId` form matches the media of drafts. */
export type MediaFilter =
  | { individualId: string; scope?: "general" | "incident" }
  | { incidentId: string }
  | { draftId: string };

export interface MediaRepository {
  getMedia(id: string): Promise<Media | null>;
  /** Newest first. */
  listMedia(filter: MediaFilter, page: PageRequest): Promise<Media[]>;
  /** Inserts the row and dequeues its files in one transaction. */
  insertMedia(input: MediaInput): Promise<Media>;
  /** Returns the paths enqueued for deletion. */
  deleteMedia(id: string): Promise<string[]>;
}

/**
 * Persisted queue of document-relative paths that no row references. A path is enqueued before its
 * file is written and when its row is deleted, so an interrupted operation leaves no orphan file.
 */
export interface FileDeletionRepository {
  enqueuePaths(paths: string[]): Promise<void>;
  dequeuePaths(paths: string[]): Promise<void>;
  listQueuedPaths(): Promise<string[]>;
}
