import { suggestReportRange } from "@/lib/report/suggestReportRange";

import { buildIntervention } from "../../fixtures";

const DATE_RANGE = { startDate: "2026-04-16", endDate: "2026-06-10" };

const buildInterventions = (dates) => dates.map((date) => buildIntervention({ date }));

it("starts 56 days before the latest earlier intervention", () => {
  const interventions = buildInterventions(["2026-02-01", "2026-04-01", "2026-07-01"]);

  expect(suggestReportRange(interventions, DATE_RANGE)).toEqual({
    intervention: interventions[1],
    dateRange: { startDate: "2026-02-04", endDate: "2026-06-10" },
  });
});

it("suggests nothing when the range already has an intervention", () => {
  const interventions = buildInterventions(["2026-04-01", "2026-04-16"]);

  expect(suggestReportRange(interventions, DATE_RANGE)).toBeNull();
});

it("ignores an intervention more than 180 days before the range", () => {
  expect(suggestReportRange(buildInterventions(["2025-10-17"]), DATE_RANGE)).toBeNull();
});
