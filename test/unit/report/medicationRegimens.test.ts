import { addDays } from "@/lib/dates/localDate";
import { listRegimens, selectRegimens } from "@/lib/report/medicationRegimens";

import { buildDailyLog, buildMedicationDose } from "../../fixtures";

/** One list of "name: amount" doses for each day from 1 June. */
function buildRegimens(...days: string[][]) {
  return listRegimens(
    days.map((doses, dayIndex) =>
      buildDailyLog({
        date: addDays("2026-06-01", dayIndex),
        medicationDoses: doses.map((text) => {
          const [name, dose] = text.split(": ");
          return buildMedicationDose({ name, dose });
        }),
      }),
    ),
  );
}

function listLabels(regimens) {
  return regimens.map(({ name, doses }) => `${name}: ${doses[0].amount}`);
}

describe("listRegimens", () => {
  it("starts a regimen when the amount changes", () => {
    expect(buildRegimens(["A: 2 mg"], ["A: 2 mg"], ["A: 3 mg"])).toMatchObject([
      {
        doses: [{ amount: "2 mg" }],
        dateRange: { startDate: "2026-06-01", endDate: "2026-06-02" },
      },
      {
        doses: [{ amount: "3 mg" }],
        dateRange: { startDate: "2026-06-03", endDate: "2026-06-03" },
      },
    ]);
  });

  it("starts a regimen when the frequency changes", () => {
    expect(buildRegimens(["A: 5 mg"], ["A: 5 mg", "A: 5 mg"])).toMatchObject([
      { doses: [{ amount: "5 mg", count: 1 }] },
      { doses: [{ amount: "5 mg", count: 2 }] },
    ]);
  });

  it("ignores case and the space before a unit", () => {
    expect(buildRegimens(["Melatonin: 2 mg"], ["melatonin: 2MG"])).toMatchObject([{ dayCount: 2 }]);
  });

  it("distinguishes amounts that differ by a space between digits", () => {
    expect(buildRegimens(["A: 1 1/2 ml"], ["A: 11/2 ml"])).toHaveLength(2);
  });

  it("ignores the order of a day's doses", () => {
    expect(buildRegimens(["A: 5 mg", "A: 10 mg"], ["A: 10 mg", "A: 5 mg"])).toHaveLength(1);
  });

  it("splits runs at a day without the dose", () => {
    const [regimen] = buildRegimens(["A: 2 mg"], ["A: 2 mg"], [], ["A: 2 mg"]);

    expect(regimen.runs).toEqual([
      { startDate: "2026-06-01", endDate: "2026-06-02" },
      { startDate: "2026-06-04", endDate: "2026-06-04" },
    ]);
  });

  it("lists the most recently changed medication first", () => {
    const regimens = buildRegimens(["A: 1", "B: 1"], ["A: 1", "B: 2"]);

    expect(listLabels(regimens)).toEqual(["B: 1", "B: 2", "A: 1"]);
  });
});

describe("selectRegimens", () => {
  it("omits older doses before the latest dose change or another medication", () => {
    const regimens = buildRegimens(["A: 1", "B: 1"], ["B: 2"], ["B: 3"]);

    expect(listLabels(selectRegimens(regimens, 3))).toEqual(["B: 2", "B: 3", "A: 1"]);
  });
});
