import { expect, getDeviceState, openApp, reloadApp, setDeviceSwitches, test } from "./support";
import { listAxeViolations } from "./support/accessibilityAudit";

test("keeps the sample data across a reload", async ({ page }) => {
  await openApp(page, { scenario: "sample" });

  await reloadApp(page);

  await expect(page.getByRole("button", { name: "Open Maya" })).toBeVisible();
});

test("does not apply the URL parameters again on a reload", async ({ page }) => {
  await openApp(page, { scenario: "empty", deniedPermissions: ["photos", "camera"] });
  await setDeviceSwitches(page, { deniedPermissions: ["contacts"] });

  await reloadApp(page);

  expect(await getDeviceState(page)).toMatchObject({ deniedPermissions: ["contacts"] });
});

test("replaces the stored data with the next scenario", async ({ page }) => {
  await openApp(page, { scenario: "sample" });

  await openApp(page, { scenario: "large", incidentCount: 10 });

  await expect(page.getByRole("button", { name: "Open Maya" })).toBeVisible();
  await expect(page.getByRole("button", { name: "Open Theo" })).toBeHidden();
});

test("names an invalid URL parameter", async ({ page, expectedErrors }) => {
  expectedErrors.push(/Invalid URL parameter/);

  await page.goto("/?scenario=large&incidentCount=many");

  await expect(page.getByRole("status")).toContainText("Invalid URL parameter incidentCount");
});

test("holds a second tab at a message until the first tab closes", async ({ page, context }) => {
  await openApp(page, { scenario: "sample" });
  const secondPage = await context.newPage();

  await secondPage.goto("/");
  await expect(secondPage.getByText("Ebbnote is open in another tab")).toBeVisible();
  await page.close();

  await expect(secondPage.getByRole("button", { name: "Open Maya" })).toBeVisible();
});

test.describe("in a wide window", () => {
  test.use({ viewport: { width: 1280, height: 900 } });

  test("passes the URL parameters to the framed app", async ({ page }) => {
    await page.goto("/?deniedPermissions=camera");

    await expect(page.getByRole("switch", { name: "Camera" })).toBeChecked();
  });

  test("loads the sample data from the panel", async ({ page }) => {
    await page.goto("/");

    await page.getByRole("button", { name: "Sample data" }).click();

    await expect(
      page.frameLocator("iframe").getByRole("button", { name: "Open Maya" }),
    ).toBeVisible();
  });

  test("applies a panel switch to the framed app", async ({ page }) => {
    await page.goto("/");
    const appBody = page.frameLocator("iframe").locator("body[data-startup]");
    await appBody.waitFor();

    await page.getByRole("switch", { name: "Full disk" }).check();

    await expect
      .poll(() => appBody.evaluate(() => window.previewControls.getDeviceState()))
      .toMatchObject({ isDiskFull: true });
  });

  test("sends Escape to the framed app after the app icon shortcut", async ({ page }) => {
    await page.goto("/?scenario=sample");
    const app = page.frameLocator("iframe");
    await app.getByRole("button", { name: "Open Maya" }).waitFor();
    await page.getByRole("button", { name: "App icon shortcut" }).click();
    await app.getByRole("dialog").waitFor();

    await page.keyboard.press("Escape");

    await expect(app.getByRole("dialog")).toBeHidden();
  });

  test("has an accessible panel", async ({ page }) => {
    await page.goto("/");
    await page.frameLocator("iframe").getByRole("heading").first().waitFor();

    expect(await listAxeViolations(page)).toEqual([]);
  });
});
