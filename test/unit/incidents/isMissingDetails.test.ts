import { CATEGORY_KINDS } from "@/constants/categoryKinds";
import { buildCategoryIds } from "@/lib/categories/incidentCategoryIds";
import { isMissingDetails } from "@/lib/incidents/isMissingDetails";

import { buildIncident } from "../../fixtures/builders";

const incident = { ...buildIncident(), noteCount: 0, photoCount: 0, videoCount: 0 };

it("is true for an incident with only a severity and a duration", () => {
  expect(isMissingDetails({ ...incident, durationMin: 12 })).toBe(true);
});

it("is false for an incident with a note", () => {
  expect(isMissingDetails({ ...incident, noteCount: 1 })).toBe(false);
});

it.each(CATEGORY_KINDS)("is false for an incident with a %s", (selectedKind) => {
  const categoryIds = buildCategoryIds((kind) => (kind === selectedKind ? ["category-id"] : []));

  expect(isMissingDetails({ ...incident, ...categoryIds })).toBe(false);
});
