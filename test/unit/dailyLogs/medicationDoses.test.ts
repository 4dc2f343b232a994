import { listMissingDoses, listSuggestions, upsertDoses } from "@/lib/dailyLogs/medicationDoses";

import { buildMedicationDose } from "../../fixtures/builders";

describe("listMissingDoses", () => {
  const morningDose = buildMedicationDose({ name: "Ritalin", dose: "10 mg", time: "08:00" });
  const noonDose = buildMedicationDose({ name: "Ritalin", dose: "5 mg", time: "12:00" });

  it("returns every previous dose for a day without doses", () => {
    expect(listMissingDoses([], [morningDose, noonDose])).toEqual([morningDose, noonDose]);
  });

  it.each([
    ["is identical", {}],
    ["differs in letter case", { name: "ritalin" }],
    ["has an edited time", { time: "08:20" }],
    ["has an edited amount", { dose: "15 mg" }],
  ])("omits a dose whose counterpart %s", (_, changes) => {
    const currentDose = { ...morningDose, ...changes };

    expect(listMissingDoses([currentDose], [morningDose, noonDose])).toEqual([noonDose]);
  });

  it("matches the dose that is nearest in time", () => {
    const currentDose = { ...noonDose, time: "12:30" };

    expect(listMissingDoses([currentDose], [morningDose, noonDose])).toEqual([morningDose]);
  });

  it("matches untimed doses by amount", () => {
    const smallDose = buildMedicationDose({ dose: "1 mg" });
    const largeDose = buildMedicationDose({ dose: "3 mg" });

    expect(listMissingDoses([largeDose], [smallDose, largeDose])).toEqual([smallDose]);
  });

  it("does not match another medication at the same time", () => {
    const currentDose = { ...morningDose, name: "Vitamin D" };

    expect(listMissingDoses([currentDose], [morningDose])).toEqual([morningDose]);
  });
});

describe("upsertDoses", () => {
  it("replaces the dose that has the same ID", () => {
    const dose = buildMedicationDose({ dose: "2 mg" });
    const editedDose = { ...dose, dose: "3 mg" };

    expect(upsertDoses([dose], [editedDose])).toEqual([editedDose]);
  });

  it("sorts by time with untimed doses last", () => {
    const doses = [null, "19:30", "07:45"].map((time) => buildMedicationDose({ time }));

    expect(upsertDoses([], doses).map(({ time }) => time)).toEqual(["07:45", "19:30", null]);
  });
});

describe("listSuggestions", () => {
  const medications = ["Melatonin", "Vitamin D", "Iron", "Zinc", "Ritalin"].map((name) => ({
    name,
    dose: "",
  }));

  it.each([
    ["the first four names for blank text", "", ["Melatonin", "Vitamin D", "Iron", "Zinc"]],
    ["the names that contain the text in any case", " ITA", ["Vitamin D", "Ritalin"]],
    ["nothing for a complete name", "melatonin", []],
  ])("returns %s", (_, typedName, expectedNames) => {
    expect(listSuggestions(medications, typedName).map(({ name }) => name)).toEqual(expectedNames);
  });
});
