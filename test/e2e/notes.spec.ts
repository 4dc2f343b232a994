import { clickButtons, expect, openApp, openIndividual, test } from "./support";
import { getNoteInput, openNewNote } from "./support/notes";

test("pasting and typing stop at 50,000 characters, and the saved note is listed first", async ({
  page,
}) => {
  await openApp(page, { scenario: "sample" });
  await openNewNote(page);

  await page.keyboard.insertText("Slept well".repeat(5_001));
  await page.keyboard.type("xyz");

  await expect(getNoteInput(page)).toHaveValue("Slept well".repeat(5_000));
  await expect(page.getByText("50,000 / 50,000")).toBeVisible();
  await clickButtons(page, "Save");
  await expect(
    page.getByRole("button", { name: /^General note, Today.*Slept well/ }),
  ).toBeInViewport();
});

test("the note after a deleted one is listed once", async ({ page }) => {
  await openApp(page, { scenario: "sample" });
  await openIndividual(page, "Maya", "Notes");
  const rows = page.getByRole("button", { name: /^(General|Incident) note/ });
  const secondRowName = await rows.nth(1).getAttribute("aria-label");
  const deletedRowName = await rows.first().getAttribute("aria-label");

  await clickButtons(page, deletedRowName, "Delete note", "Dismiss");

  await expect(page.getByRole("button", { name: deletedRowName })).toHaveCount(0);
  await expect(page.getByRole("button", { name: secondRowName })).toHaveCount(1);
});
