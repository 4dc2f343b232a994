import { create } from "zustand";

interface ImportJob {
  fraction: number;
  cancelJob: () => void;
}

interface CompressionJob {
  mediaId: string;
  fraction: number;
  /** Includes the running job. */
  pendingCount: number;
}

interface MediaState {
  importJob: ImportJob | null;
  compressionJob: CompressionJob | null;
}

/** Progress of the media work that outlives the screen that started it. */
export const useMediaStore = create<MediaState>(() => ({ importJob: null, compressionJob: null }));
