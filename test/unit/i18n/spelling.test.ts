import { applySpelling } from "@/lib/i18n/applySpelling";
import { createI18n } from "@/lib/i18n/createI18n";

it("preserves capitalization and suffixes", () => {
  expect(applySpelling("Behaviours in colour", "en-US")).toBe("Behaviors in color");
});

it("leaves keys and placeholders unchanged", () => {
  const resources = { behaviour: "{{behaviour}}" };

  expect(applySpelling(resources, "en-US")).toEqual(resources);
});

it("keeps -our but uses -ize in Canadian spelling", () => {
  expect(applySpelling("recognise behaviour", "en-CA")).toBe("recognize behaviour");
});

it("does not respell interpolated user text", () => {
  const { t } = createI18n("en-US");

  expect(t("common.clearField", { label: "Colouring" })).toBe("Clear Colouring");
});
