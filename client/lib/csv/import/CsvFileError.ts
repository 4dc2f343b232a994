import type { FileErrorReason } from "./types";

/** Rejects a whole file. Screens translate `reason`; `message` is technical. */
export class CsvFileError extends Error {
  readonly reason: FileErrorReason;

  constructor(reason: FileErrorReason, message: string) {
    super(message);
    this.name = "CsvFileError";
    this.reason = reason;
  }
}
