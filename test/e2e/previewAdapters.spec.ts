import type { Page } from "@playwright/test";

import {
  confirmSystemDialog,
  expect,
  openApp,
  reloadApp,
  setDeviceSwitches,
  test,
} from "./support";
import { SAMPLE_VIDEO_PATH } from "./support/media";

function writeDocument(page: Page, relativePath: string, text: string) {
  return page.evaluate(
    async (file) => {
      const { fileSystem } = window.previewControls.adapters;
      const uri = fileSystem.resolveDocumentUri(file.relativePath);
      await fileSystem.writeText(uri, file.text);
      return uri;
    },
    { relativePath, text },
  );
}

/** Archives source/ with the password "correct". Returns the extracted text or the error code. */
function extractWithPassword(page: Page, extractionPassword: string) {
  return page.evaluate(async (password) => {
    const { archive, fileSystem } = window.previewControls.adapters;
    const resolveUri = fileSystem.resolveDocumentUri;
    await archive.createArchive(resolveUri("source"), resolveUri("a.zip"), { password: "correct" });
    return archive.extractArchive(resolveUri("a.zip"), resolveUri("output"), { password }).then(
      () => fileSystem.readText(resolveUri("output/records/notes.json")),
      (error) => error.code,
    );
  }, extractionPassword);
}

test.beforeEach(({ page }) => openApp(page));

test("serves a byte range of a stored file after a reload", async ({ page }) => {
  const uri = await writeDocument(page, "notes/Zoë #1.txt", "0123456789");
  await reloadApp(page);

  const text = await page.evaluate(
    async (url) => (await fetch(url, { headers: { Range: "bytes=2-4" } })).text(),
    uri,
  );

  expect(text).toBe("234");
});

test("rejects a file write when the disk is full", async ({ page }) => {
  await setDeviceSwitches(page, { isDiskFull: true });

  await expect(writeDocument(page, "note.txt", "text")).rejects.toThrow("No space left");
});

test("downloads a shared file under its own name", async ({ page }) => {
  const uri = await writeDocument(page, "exports/Maya 2026.csv", "text");
  const download = page.waitForEvent("download");

  await page.evaluate(
    (url) => window.previewControls.adapters.sharing.shareFile(url, "text/csv"),
    uri,
  );

  expect((await download).suggestedFilename()).toBe("Maya 2026.csv");
});

test("extracts an encrypted archive with its password", async ({ page }) => {
  await writeDocument(page, "source/records/notes.json", "[1]");

  expect(await extractWithPassword(page, "correct")).toBe("[1]");
});

test("reports a wrong archive password", async ({ page }) => {
  await writeDocument(page, "source/records/notes.json", "[1]");

  expect(await extractWithPassword(page, "incorrect")).toBe("wrongPassword");
});

test("reports a file that is not an archive", async ({ page }) => {
  const uri = await writeDocument(page, "backup.zip", "plain text");

  const errorCode = await page.evaluate(
    (url) => window.previewControls.adapters.archive.inspectArchive(url).catch(({ code }) => code),
    uri,
  );

  expect(errorCode).toBe("invalidArchive");
});

test("reads the duration of a picked video", async ({ page }) => {
  const chooser = page.waitForEvent("filechooser");
  const sources = page.evaluate(() =>
    window.previewControls.adapters.mediaLibrary.pickMedia({
      types: ["video"],
      allowsMultiple: false,
    }),
  );

  await (await chooser).setFiles(SAMPLE_VIDEO_PATH);

  expect(await sources).toMatchObject([{ type: "video", durationMs: 6000 }]);
});

test("authenticates when the prompt is approved", async ({ page }) => {
  const result = page.evaluate(() =>
    window.previewControls.adapters.authentication.authenticateUser("Unlock Ebbnote"),
  );

  await confirmSystemDialog(page);

  expect(await result).toBe("success");
});
