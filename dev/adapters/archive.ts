import type { ArchiveAdapter } from "@/types/adapters/files";

// The dynamic import keeps zip.js out of the startup bundle.
function importZipArchive(): Promise<ArchiveAdapter> {
  return import("../storage/zipArchive");
}

export const archive: ArchiveAdapter = {
  createArchive: async (...parameters) => (await importZipArchive()).createArchive(...parameters),
  inspectArchive: async (...parameters) => (await importZipArchive()).inspectArchive(...parameters),
  extractArchive: async (...parameters) => (await importZipArchive()).extractArchive(...parameters),
};
