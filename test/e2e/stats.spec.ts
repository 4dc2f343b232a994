import { expect, openApp, openIndividual, test } from "./support";

test.beforeEach(async ({ page }) => {
  await openApp(page, { scenario: "sample" });
  await openIndividual(page, "Maya", "Stats");
});

test("scrolling alone reaches the last Stats card", async ({ page }) => {
  await page.getByText("Incidents per week").hover();

  await expect(async () => {
    await page.mouse.wheel(0, 600);
    await expect(page.getByText("All changes")).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [100] });
});

test("a stacked segment opens the incidents that it counts", async ({ page }) => {
  const segment = page.getByRole("button", { name: /^Transition, Severity/ }).first();
  const [, countText] = (await segment.getAttribute("aria-label")).split(": ");

  await segment.click();

  await expect(page.getByText(new RegExp(`^${countText} · `))).toBeVisible();
});
