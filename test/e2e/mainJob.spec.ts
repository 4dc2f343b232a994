import type { Page } from "@playwright/test";

import { addDays, getToday } from "@/lib/dates/localDate";

import {
  addIndividual,
  captureDownload,
  clickButtons,
  expect,
  openApp,
  openIndividual,
  pickDateTime,
  reloadApp,
  test,
} from "./support";

// START_TIME on the current date could be in the future, which the editor rejects.
const START_DATE = addDays(getToday(), -1);
const START_TIME = "15:20";

async function logIncident(page: Page) {
  await clickButtons(page, "Add incident", /^Started/, /^Date,/);
  await pickDateTime(page, START_DATE);
  await clickButtons(page, /^Time,/);
  await pickDateTime(page, START_TIME);
  await clickButtons(page, "Done", /^Duration/);
  for (const name of ["10 min", /^Severity 3/, "Supermarket", "Rested or slept"]) {
    await page.getByRole("radio", { name, exact: true }).click();
  }
  for (const name of ["Crying", "Shouting", "Transition", "Gave space", "Headphones"]) {
    await page.getByRole("checkbox", { name }).click();
  }
  await page.getByRole("textbox", { name: "Note" }).fill('Said "no", then sat down');
  await clickButtons(page, "Save");
  await page.getByText("Incident saved").waitFor();
}

async function expectIncidentInTabs(page: Page) {
  await clickButtons(page, /go to a date$/);
  await pickDateTime(page, START_DATE);
  await expect(page.getByRole("radio", { name: "1 incident, highest severity 3" })).toBeChecked();
  await expect(page.getByText("15:20 · 10 min · Supermarket")).toBeVisible();

  await page.getByRole("tab", { name: "Table" }).click();
  await expect(page.getByTestId("incident-table").getByRole("button")).toHaveAccessibleName(
    /15:20, Severity 3, Intense, Supermarket, Transition, 10 min$/,
  );

  await page.getByRole("tab", { name: "Stats" }).click();
  await expect(
    page.getByRole("button", { name: "Transition, Severity 3, Intense: 1 incident" }),
  ).toBeVisible();
}

test("an incident logged on a fresh install reaches every view and the CSV", async ({ page }) => {
  await test.step("add an individual and log an incident", async () => {
    await openApp(page);
    await addIndividual(page, "Zoë");
    await openIndividual(page, "Zoë");
    await logIncident(page);
  });

  await test.step("find it in Calendar, Table and Stats", () => expectIncidentInTabs(page));

  await test.step("find it again after a reload", async () => {
    await reloadApp(page);
    await openIndividual(page, "Zoë");
    await expectIncidentInTabs(page);
  });

  await test.step("export it", async () => {
    await clickButtons(page, "More options", "Export CSV");
    await page.getByText("Whose records?").waitFor();

    const { buffer } = await captureDownload(page.getByRole("button", { name: "Export CSV" }));

    expect(buffer.toString().split("\r\n")).toEqual([
      "\uFEFFindividual,date,time,duration,severity,location,behaviours,precipitators,responses," +
        "mitigators,resolution,gluten,casein,medications,note excerpt",
      `Zoë,${START_DATE},15:20,10,3,Supermarket,Crying; Shouting,Transition,Gave space,` +
        'Headphones,Rested or slept,,,,"Said ""no"", then sat down"',
    ]);
  });
});
