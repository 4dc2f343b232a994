import { existsSync } from "node:fs";
import path from "node:path";

import { clickButtons, expect, openApp, openIndividual, test } from "./support";

const PREVIEW_DIRECTORY = path.resolve(__dirname, "../../dist/preview");
// The preview's service worker answers this path from the simulated file system.
const DEVICE_FILE_PREFIX = "/device/";

const TAB_NAMES = ["Table", "Daily log", "Notes", "Media", "Stats"];
const INDIVIDUAL_MENU_NAMES = ["PDF report", "Export CSV", "Send to another caregiver", "Changes"];
const SETTINGS_ROW_NAMES = [
  /^Region/,
  /^Categories/,
  /^App lock/,
  /^Back up/,
  /^Restore/,
  /^Import/,
];

function isOwnAsset(url: string, baseURL: string) {
  const { protocol, origin, pathname } = new URL(url);
  if (protocol === "data:" || protocol === "blob:") {
    return true;
  }
  return (
    origin === new URL(baseURL).origin &&
    (pathname.startsWith(DEVICE_FILE_PREFIX) ||
      existsSync(path.join(PREVIEW_DIRECTORY, decodeURIComponent(pathname))))
  );
}

test("the app requests nothing beyond its own assets", async ({ page, context, baseURL }) => {
  test.slow();
  const requestedUrls: string[] = [];
  context.on("request", (request) => requestedUrls.push(request.url()));
  page.on("websocket", (webSocket) => requestedUrls.push(webSocket.url()));

  await openApp(page, { scenario: "sample" });
  await clickButtons(page, "Log now for Maya", /^Severity 2/, "Add details", "Save", "Dismiss");
  await openIndividual(page, "Maya");
  for (const name of TAB_NAMES) {
    await page.getByRole("tab", { name }).click();
  }
  await page.getByText("Incidents per week").waitFor();
  for (const name of INDIVIDUAL_MENU_NAMES) {
    await clickButtons(page, "More options");
    await page.getByRole("dialog").getByRole("button", { name }).click();
    await clickButtons(page, "Back");
  }
  await clickButtons(page, "Back", "Settings");
  await page.getByRole("switch").click();
  for (const name of SETTINGS_ROW_NAMES) {
    await clickButtons(page, name, "Back");
  }
  await clickButtons(page, "Help", /^Sharing and privacy/);
  await page.getByText("Everything stays on this phone").waitFor();

  expect(requestedUrls).toContainEqual(expect.stringContaining("Montserrat"));
  expect(requestedUrls.filter((url) => !isOwnAsset(url, baseURL))).toEqual([]);
});
