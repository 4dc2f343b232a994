import type { ProgressOptions } from "../progress";

export interface RandomAccessFile {
  sizeBytes: number;
  readBytes(offset: number, length: number): Promise<Uint8Array>;
  writeBytes(offset: number, bytes: Uint8Array): Promise<void>;
  closeFile(): Promise<void>;
}

/**
 * Every `uri` is absolute. Writes create parent directories, overwrite the destination, and reject
 * with an `AppError` of code `storageFull` when the disk is full.
 */
export interface FileSystemAdapter {
  /** Resolves a stored path against the current document directory. */
  resolveDocumentUri(relativePath: string): string;
  /** Resolves an unencoded path against the directory that `clearTemporaryFiles` empties. */
  resolveTemporaryUri(relativePath: string): string;
  clearTemporaryFiles(): Promise<void>;
  /** Null when the file does not exist. */
  getFileSize(uri: string): Promise<number | null>;
  /** Null when the platform does not report it. */
  getAvailableBytes(): Promise<number | null>;
  computeChecksum(uri: string): Promise<string>;
  copyFile(sourceUri: string, destinationUri: string): Promise<void>;
  moveFile(sourceUri: string, destinationUri: string): Promise<void>;
  /** Copies a file under its own name into a picked directory. Returns the URI of the copy. */
  copyToDirectory(sourceUri: string, directoryUri: string): Promise<string>;
  /** Does nothing when the file does not exist. */
  deleteFile(uri: string): Promise<void>;
  /** Recursive. Does nothing when the directory does not exist. */
  deleteDirectory(uri: string): Promise<void>;
  readBytes(uri: string): Promise<Uint8Array>;
  readText(uri: string): Promise<string>;
  /** Writes UTF-8 atomically. */
  writeText(uri: string, text: string): Promise<void>;
  openFile(uri: string): Promise<RandomAccessFile>;
}

export interface PickedFile {
  /** A cache copy that the caller deletes. */
  uri: string;
  name: string;
  sizeBytes: number;
}

/** Each method resolves with null when the user cancels. */
export interface FilePickerAdapter {
  pickFile(): Promise<PickedFile | null>;
  pickDirectory(): Promise<string | null>;
}

export interface ArchiveOptions extends ProgressOptions {
  /** Enables AES-256. */
  password?: string;
}

export interface ArchiveEntry {
  path: string;
  uncompressedBytes: number;
}

/** Rejects with an `AppError` of code `wrongPassword`, `invalidArchive` or `unsafeArchiveEntry`. */
export interface ArchiveAdapter {
  /** Entry paths are relative to `directoryUri`. */
  createArchive(directoryUri: string, archiveUri: string, options: ArchiveOptions): Promise<void>;
  /** Reads the central directory without extracting. `entries` omits directories. */
  inspectArchive(archiveUri: string): Promise<{ isEncrypted: boolean; entries: ArchiveEntry[] }>;
  extractArchive(archiveUri: string, directoryUri: string, options: ArchiveOptions): Promise<void>;
}

/** Access to a database file that failed to open. No connection may be open. */
export interface DatabaseFileAdapter {
  /** Copies the database file and its write-ahead log into `directoryUri`. */
  copyDatabaseFiles(directoryUri: string): Promise<void>;
  /** Renames those files, so that the next connection creates an empty database. */
  quarantineDatabaseFiles(): Promise<void>;
}
