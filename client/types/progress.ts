/** Options of a long-running operation. Aborting rejects it with an `AppError` of code `cancelled`. */
export interface ProgressOptions {
  /** Receives the completed fraction, from 0 to 1. */
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}
