import type { Page } from "@playwright/test";
import { TextReader, Uint8ArrayWriter, ZipWriter } from "@zip.js/zip.js";

import { formatRecordFileName, MANIFEST_NAME } from "@/lib/backup/format/entryNames";

import { chooseFiles } from "../e2e/support";

/** Picks a zip of `snapshot` on the restore screen. The other options override manifest fields. */
export async function chooseBackupFile(
  page: Page,
  snapshot: Record<string, object[]>,
  { password = undefined, ...manifestOverrides } = {},
) {
  const writer = new ZipWriter(new Uint8ArrayWriter(), { password, useWebWorkers: false });
  const addJson = (name, value) => writer.add(name, new TextReader(JSON.stringify(value)));
  for (const [table, rows] of Object.entries(snapshot)) {
    await addJson(formatRecordFileName(table, 1, rows.length), rows);
  }
  await addJson(MANIFEST_NAME, {
    format: "ebbnote",
    version: 1,
    kind: "full",
    createdAt: Date.now(),
    hasMedia: true,
    senderName: null,
    recordCount: Object.values(snapshot).flat().length,
    ...manifestOverrides,
  });
  await chooseFiles(page.getByRole("button", { name: "Choose a file" }), {
    name: "Ebbnote.zip",
    mimeType: "application/zip",
    buffer: Buffer.from(await writer.close()),
  });
}

/** Makes creating or extracting an archive stay at 60%. */
export function suspendArchiveOperations(page: Page) {
  return page.evaluate(() => {
    const { archive } = window.previewControls.adapters;
    archive.createArchive = archive.extractArchive = (
      _sourceUri,
      _destinationUri,
      { onProgress },
    ) => new Promise(() => onProgress(0.6));
  });
}
