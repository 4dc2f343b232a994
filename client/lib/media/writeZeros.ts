import type { RandomAccessFile } from "@/types/adapters/files";

const CHUNK_BYTES = 65_536;

export async function writeZeros(
  file: RandomAccessFile,
  startOffset: number,
  endOffset: number,
): Promise<void> {
  for (let offset = startOffset; offset < endOffset; offset += CHUNK_BYTES) {
    await file.writeBytes(offset, new Uint8Array(Math.min(CHUNK_BYTES, endOffset - offset)));
  }
}
