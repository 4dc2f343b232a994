import { getMonthRange } from "@/lib/dates/getMonthRange";
import { getToday } from "@/lib/dates/localDate";

import {
  addIndividual,
  clickButtons,
  expect,
  openApp,
  openIndividual,
  reloadApp,
  selectDateRange,
  test,
} from "./support";

test("a daily log survives a reload and appears in the calendar", async ({ page }) => {
  await openApp(page, { scenario: "empty" });
  await addIndividual(page, "Sam");
  await openIndividual(page, "Sam", "Daily log");

  await page.getByRole("radiogroup", { name: "Gluten" }).getByLabel("Some").click();
  await page.getByRole("radio", { name: "Poor" }).click();
  await clickButtons(page, "Add a dose");
  await page.getByLabel("Medication name").pressSequentially("Melatonin");
  await page.getByLabel("Dose (optional)").pressSequentially("2 mg");
  await clickButtons(page, "Save");
  await expect(page.getByRole("dialog")).toBeHidden();
  await reloadApp(page);
  await openIndividual(page, "Sam");

  await expect(page.getByText("Some gluten · Poor sleep · Melatonin 2 mg")).toBeVisible();
});

test("a swipe to the right shows the previous month", async ({ page }) => {
  await openApp(page, { scenario: "sample" });
  await openIndividual(page, "Maya");
  const { y, height } = await page.getByTestId("month-grid").boundingBox();

  await page.mouse.move(100, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(300, y + height / 2, { steps: 10 });
  await page.mouse.up();

  const { startDate } = getMonthRange(getToday(), -1);
  await expect(page.getByTestId(`calendar-day-${startDate}`)).toBeVisible();
});

test("sorting a scrolled table returns to its first row", async ({ page }) => {
  await openApp(page, { scenario: "large", incidentCount: 500 });
  await openIndividual(page, "Maya", "Table");
  await selectDateRange(page, "All time");
  const table = page.getByTestId("incident-table");
  await expect
    .poll(() => table.evaluate((element) => (element.scrollTop += 1000)))
    .toBeGreaterThan(5000);

  await clickButtons(page, "Sort by severity");

  await expect(table).toHaveJSProperty("scrollTop", 0);
});
