import { clickButtons, expect, openApp, reloadApp, test } from "./support";
import { openCategories, openNewIncident, waitForAutosave } from "./support/incidentEditor";

test("a reload does not lose a draft", async ({ page }) => {
  await openApp(page, { scenario: "sample" });
  await openNewIncident(page);
  await page.getByRole("radio", { name: /^Severity 4/ }).click();
  await page.getByRole("checkbox", { name: "Shouting" }).click();
  await page.getByRole("textbox", { name: "Note" }).fill("Fire alarm");
  await waitForAutosave(page);

  await reloadApp(page);
  await clickButtons(page, "Resume");

  await expect(page.getByRole("radio", { name: /^Severity 4/ })).toBeChecked();
  await expect(page.getByRole("checkbox", { name: "Shouting" })).toBeChecked();
  await expect(page.getByRole("textbox", { name: "Note" })).toHaveValue("Fire alarm");
});

test("saving from the note without a severity scrolls to the flagged field", async ({ page }) => {
  await openApp(page, { scenario: "sample" });
  await openNewIncident(page);
  await clickButtons(page, "Write a note");
  await expect(page.getByRole("textbox", { name: "Note" })).toBeInViewport();

  await clickButtons(page, "Save");

  await expect(page.getByText("Choose a severity.")).toBeInViewport();
});

test("dragging a category changes its position in the editor", async ({ page }) => {
  await openApp(page, { scenario: "sample" });
  await openCategories(page);
  await clickButtons(page, /^Locations/);
  const handles = page.getByTestId("drag-handle");
  // react-native-sortables ignores a drag until it has measured the rows and positioned them.
  await page.locator("[style*='position: absolute']").getByTestId("drag-handle").first().waitFor();
  await handles.first().hover();
  const target = await handles.nth(2).boundingBox();

  await page.mouse.down();
  await page.waitForTimeout(200);
  await page.mouse.move(target.x + target.width / 2, target.y + target.height / 2, { steps: 20 });
  await page.mouse.up();
  const rows = page.getByRole("button", { name: /^(Home|Classroom|Supermarket)$/ });
  await expect(rows).toContainText(["Classroom", "Home", "Supermarket"]);

  await reloadApp(page);
  await openNewIncident(page);
  const tiles = page.getByRole("radiogroup", { name: "Where was it?" }).getByRole("radio");
  await expect(tiles).toContainText(["Classroom", "Playground or park", "Home"]);
});
