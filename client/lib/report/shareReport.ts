import { throwIfAborted } from "@/lib/errors";
import { createExportUri } from "@/lib/files/createExportUri";
import type { Adapters } from "@/types/adapters";
import type { PaperSize } from "@/types/settings";

import type { ReportRequest } from "./types";

interface ReportDocument extends Pick<ReportRequest, "individual" | "dateRange"> {
  markup: string;
  paperSize: PaperSize;
}

async function printReport(
  { print, fileSystem }: Adapters,
  { markup, paperSize, individual, dateRange }: ReportDocument,
): Promise<{ uri: string; mimeType: string }> {
  const printedFile = await print.printToFile(markup, paperSize);
  const nameParts = [individual.name, "report", dateRange.startDate, dateRange.endDate];
  const uri = createExportUri(fileSystem, nameParts, printedFile.fileExtension);
  try {
    await fileSystem.moveFile(printedFile.uri, uri);
  } catch (error) {
    await fileSystem.deleteFile(printedFile.uri);
    throw error;
  }
  return { uri, mimeType: printedFile.mimeType };
}

function waitForAbort(signal: AbortSignal | undefined): Promise<unknown> {
  return new Promise((resolve) => signal?.addEventListener("abort", resolve));
}

/** Native printing cannot be interrupted: after an abort it ends in an unshared temporary file. */
export async function shareReport(
  adapters: Adapters,
  reportDocument: ReportDocument,
  signal?: AbortSignal,
): Promise<void> {
  throwIfAborted(signal);
  const printPromise = printReport(adapters, reportDocument);
  await Promise.race([printPromise, waitForAbort(signal)]);
  throwIfAborted(signal);
  const { uri, mimeType } = await printPromise;
  await adapters.sharing.shareFile(uri, mimeType);
}
