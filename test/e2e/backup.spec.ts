import type { Page } from "@playwright/test";
import { Uint8ArrayReader, Uint8ArrayWriter, ZipReader } from "@zip.js/zip.js";

import {
  captureDownload,
  chooseFiles,
  clickButtons,
  expect,
  openApp,
  reloadApp,
  test,
} from "./support";

const PASSWORD = "correct horse";
const AES_256_STRENGTH = 3;

async function saveBackup(page: Page) {
  await clickButtons(page, "Settings", /^Back up,/);
  await page.getByLabel("Password", { exact: true }).fill(PASSWORD);
  await page.getByLabel("Type it again").fill(PASSWORD);
  const file = await captureDownload(page.getByRole("button", { name: "Choose where to save" }));
  await page.getByText("Backup saved").waitFor();
  return file;
}

/** Base64 content by entry name, without the manifest, which has the time of the backup. */
async function decryptEntries(buffer: Buffer) {
  const contents: Record<string, string> = {};
  for (const entry of await new ZipReader(
    new Uint8ArrayReader(new Uint8Array(buffer)),
  ).getEntries()) {
    expect(entry.extraFieldAES.strength).toBe(AES_256_STRENGTH);
    const bytes = await entry.getData(new Uint8ArrayWriter(), { password: PASSWORD });
    contents[entry.filename] = Buffer.from(bytes).toString("base64");
  }
  delete contents["manifest.json"];
  return contents;
}

test("moves an encrypted backup with media to another browser profile", async ({
  page,
  launchProfile,
}) => {
  await openApp(page, { scenario: "sample" });
  const originalFile = await saveBackup(page);
  const [otherPage] = (await launchProfile()).pages();
  await openApp(otherPage, { scenario: "empty" });

  await clickButtons(otherPage, "Restore from a file");
  await chooseFiles(otherPage.getByRole("button", { name: "Choose a file" }), originalFile.path);
  await otherPage.getByLabel("Password", { exact: true }).fill(PASSWORD);
  await clickButtons(otherPage, "Open file", "Add to this phone", "Done");
  await reloadApp(otherPage);

  const originalEntries = await decryptEntries(originalFile.buffer);
  expect(Object.keys(originalEntries)).toContainEqual(expect.stringMatching(/\.mp4$/));
  expect(await decryptEntries((await saveBackup(otherPage)).buffer)).toEqual(originalEntries);
});
