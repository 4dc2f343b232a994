import { captureDownload, clickButtons, expect, openApp, reloadApp, test } from "./support";
import { importSchoolSheet, openCsvFile } from "./support/csvImport";

test("an irregular school sheet appears in Stats after import", async ({ page }) => {
  await openApp(page, { scenario: "empty" });
  await importSchoolSheet(page, "result");

  await clickButtons(page, /^See Ava Lin’s stats/);

  await expect(page.getByText("Transition came before 2 of 4 incidents")).toBeAttached();
});

test("importing the phone's own export adds nothing", async ({ page }) => {
  await openApp(page, { scenario: "sample" });
  await clickButtons(page, "Settings", "Export CSV");
  await page.getByRole("radio", { name: "All individuals" }).click();
  const { buffer } = await captureDownload(page.getByRole("button", { name: "Export CSV" }));
  await reloadApp(page);

  await openCsvFile(page, buffer);

  const rowCount = buffer.toString().split("\r\n").length - 1;
  await expect(page.getByText(`${rowCount} rows are already in Ebbnote`)).toBeVisible();
});
