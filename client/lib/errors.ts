export type AppErrorCode =
  | "cancelled"
  | "storageFull"
  | "duplicateLabel"
  | "databaseCorrupt"
  | "databaseTooNew"
  | "backupTooNew"
  | "backupTooLarge"
  | "backupUnverified"
  | "foreignArchive"
  | "previewOutdated"
  | "wrongPassword"
  | "invalidArchive"
  | "unsafeArchiveEntry";

/** A failure that callers handle by `code`. `message` is technical and never shown to users. */
export class AppError extends Error {
  readonly code: AppErrorCode;

  constructor(code: AppErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = "AppError";
    this.code = code;
  }
}

export function hasErrorCode(error: unknown, code: AppErrorCode): boolean {
  return error instanceof AppError && error.code === code;
}

// React Native's AbortSignal has no throwIfAborted method.
export function throwIfAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) {
    throw new AppError("cancelled", "signal was aborted");
  }
}
