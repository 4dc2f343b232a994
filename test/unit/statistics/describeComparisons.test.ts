import { compareIntervention } from "@/lib/statistics/compareIntervention";
import {
  describeCoOccurrence,
  describeEstimate,
  describeFactorOutcome,
  describeInterventionOutcome,
  describeInterventionPeriod,
} from "@/lib/statistics/describeComparisons";

import { formatter, t } from "./localeFixtures";
import { createLoggedDays, getDate } from "./loggedDayFixtures";
import { buildIntervention } from "../../fixtures";

describe("factor wording", () => {
  it("names what is missing when there is too little data", () => {
    const unmetRequirements = [{ kind: "unexposedDays", actualCount: 6, requiredCount: 10 }];

    expect(
      describeFactorOutcome(t, { factor: "gluten", state: "insufficientData", unmetRequirements }),
    ).toEqual({
      title: "Not enough to compare yet",
      message: "6 of 10 days without gluten logged.",
    });
  });

  it.each([
    ["more", "More incidents were logged on days with gluten"],
    ["fewer", "Fewer incidents were logged on days with gluten"],
  ])("states a pattern of %s incidents without claiming a cause", (direction, title) => {
    expect(describeFactorOutcome(t, { factor: "gluten", state: "pattern", direction })).toEqual({
      title,
      message: expect.stringContaining("This is a pattern, not proof of a cause."),
    });
  });

  it("says when factors usually occur together", () => {
    const comparison = { factor: "gluten", coOccurringFactors: ["casein", "sleep"] };

    expect(describeCoOccurrence(t, formatter, comparison)).toMatch(
      /^Days with gluten usually had casein and poor sleep too/,
    );
  });

  it.each([
    ["noPattern", 1.1, true],
    ["ordinary", 1.1, true],
    ["noPattern", 0.9, false],
    ["pattern", 1.1, false],
  ])("state %s with a lower bound of %p has the interval caveat: %p", (state, lower, hasCaveat) => {
    const estimate = { rateRatio: 1.5, confidenceInterval: { lower, upper: 2 } };

    const text = describeEstimate(t, { state, estimate }).join(" ");

    expect(text.includes("This interval leaves out 1")).toBe(hasCaveat);
  });
});

describe("intervention wording", () => {
  const intervention = buildIntervention({ date: getDate(56) });
  const compareDays = (getOverrides, others = []) =>
    compareIntervention(intervention, others, createLoggedDays(84, getOverrides), getDate(84));

  it("gives a period's rate with its coverage", () => {
    const comparison = compareDays((index) => (index % 7 === 6 ? null : { incidentCount: 2 }));

    expect(describeInterventionPeriod(t, comparison, "before")).toBe(
      "Before: 2.0 a day (48 of 56 days logged).",
    );
  });

  it("gives counts instead of a rate for a sparsely logged period", () => {
    const comparison = compareDays((index) => (index % 7 === 0 ? { incidentCount: 2 } : null));

    expect(describeInterventionPeriod(t, comparison, "after")).toBe(
      "After: 8 incidents on 4 days (4 of 28 days logged).",
    );
  });

  it("names other interventions in the window and warns that hard spells ease", () => {
    const other = buildIntervention({ date: getDate(60), label: "Melatonin" });

    expect(describeInterventionOutcome(t, formatter, compareDays(undefined, [other]))).toEqual({
      title: "This could be ordinary ups and downs",
      message:
        "Also changed in these weeks: Melatonin (6 Mar). Changes often start in a hard spell, which often eases anyway.",
    });
  });
});
