import { clickButtons, confirmSystemDialog, expect, openApp, test } from "./support";
import { getNoteInput, openNewNote } from "./support/notes";
import { enableAppLock, lockApp } from "./support/settings";

test("a keyboard cannot reach or change the screen beneath the lock", async ({ page }) => {
  await openApp(page, { scenario: "sample" });
  await enableAppLock(page);
  await openNewNote(page);
  await page.keyboard.type("School rang.");

  await lockApp(page);
  await page.keyboard.type("abc");
  await page.keyboard.press("Tab");

  await expect(page.getByRole("button")).toHaveAccessibleName("Unlock");
  await expect(page.getByRole("button")).toBeFocused();
  await clickButtons(page, "Unlock");
  await confirmSystemDialog(page);
  await expect(getNoteInput(page)).toHaveValue("School rang.");
});
