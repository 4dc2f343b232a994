import { printToFileAsync } from "expo-print";

import type { PrintAdapter } from "@/types/adapters/sharing";
import type { PaperSize } from "@/types/settings";

import { mapStorageErrors } from "./nativeErrors";

const PAGE_SIZES_PT: Record<PaperSize, { width: number; height: number }> = {
  A4: { width: 595, height: 842 },
  Letter: { width: 612, height: 792 },
};

// Applies on iOS only. Android takes its margins from the document's CSS @page rule.
const MARGINS_PT = { top: 40, right: 40, bottom: 40, left: 40 };

export const printAdapter: PrintAdapter = {
  async printToFile(html, paperSize) {
    const { uri } = await mapStorageErrors(() =>
      printToFileAsync({ html, ...PAGE_SIZES_PT[paperSize], margins: MARGINS_PT }),
    );
    return { uri, mimeType: "application/pdf", fileExtension: "pdf" };
  },
};
