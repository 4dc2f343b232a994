import type { Media, MediaOwner } from "../entities";
import type { IncidentListItem } from "../incidentQuery";
import type { PageRequest } from "../pagination";

type MediaInput = Omit<Media, "revisionIds">;

/** Matches the media of either ID, since an incident under edit has both. */
export type AttachmentFilter = Partial<Pick<MediaOwner, "incidentId" | "draftId">>;

/** Only a `draftId` matches the media of drafts. */
export type MediaFilter =
  { individualId: string; scope?: "general" | "incident" } | AttachmentFilter;

export interface MediaUsage {
  mediaCount: number;
  /** Excludes thumbnails and profile photos. */
  sizeBytes: number;
}

export interface MediaRepository {
  getMedia(id: string): Promise<Media | null>;
  /** Newest first. */
  listMedia(filter: MediaFilter, page: PageRequest): Promise<Media[]>;
  /** In the order of `listMedia`. */
  listMediaIds(filter: MediaFilter): Promise<string[]>;
  /** Newest first. */
  listIncidentsWithMedia(individualId: string, page: PageRequest): Promise<IncidentListItem[]>;
  /** Totals over every individual and draft. */
  getUsage(): Promise<MediaUsage>;
  /** Inserts the row and dequeues its files in one transaction. */
  insertMedia(input: MediaInput): Promise<Media>;
  /** Returns the paths enqueued for deletion. */
  deleteMedia(id: string): Promise<string[]>;
  /** IDs of the videos that await compression, oldest first. */
  listPendingCompressionIds(): Promise<string[]>;
  /** Returns the number of attempts including this one, or 0 when no row has `id`. */
  recordCompressionAttempt(id: string): Promise<number>;
  /**
   * Dequeues `file` and enqueues the original. False when the row is deleted or no longer pending.
   * Adds no revision ID, so two devices that compress one video do not conflict.
   */
  finishCompression(id: string, file: Pick<Media, "fileUri" | "sizeBytes">): Promise<boolean>;
  /** Keeps the original file permanently. */
  skipCompression(id: string): Promise<void>;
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
