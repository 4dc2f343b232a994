import { CsvFileError } from "./CsvFileError";
import { MAX_FILE_BYTES } from "./limits";

// ZIP (.xlsx, .ods, .numbers) and OLE (.xls).
const WORKBOOK_SIGNATURES = [
  [0x50, 0x4b, 0x03, 0x04],
  [0xd0, 0xcf, 0x11, 0xe0],
];
const ENCODING_MESSAGE = "bytes must be UTF-8 text; save the file as CSV UTF-8";

export function checkFileSize(sizeBytes: number): void {
  if (sizeBytes > MAX_FILE_BYTES) {
    throw new CsvFileError(
      "fileTooLarge",
      `sizeBytes must be at most ${MAX_FILE_BYTES}, received ${sizeBytes}`,
    );
  }
}

function decodeUtf8(bytes: Uint8Array): string {
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes);
  } catch {
    throw new CsvFileError("notUtf8", ENCODING_MESSAGE);
  }
}

/** Returns the text with LF line endings. */
export function decodeFile(bytes: Uint8Array): string {
  checkFileSize(bytes.length);
  if (
    WORKBOOK_SIGNATURES.some((signature) => signature.every((byte, index) => bytes[index] === byte))
  ) {
    throw new CsvFileError("workbook", "bytes hold a workbook; save the file as CSV UTF-8");
  }
  const text = decodeUtf8(bytes);
  // UTF-16 without a byte-order mark is valid UTF-8 with a NUL beside each ASCII character.
  if (text.includes("\0")) {
    throw new CsvFileError("notUtf8", ENCODING_MESSAGE);
  }
  return text.replace(/\r\r?\n|\r/g, "\n").replace(/\uFEFF/g, "");
}
