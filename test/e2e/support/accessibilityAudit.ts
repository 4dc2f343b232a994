import { AxeBuilder } from "@axe-core/playwright";
import type { Page } from "@playwright/test";

import { SIZES } from "@/constants/theme";

const WCAG_TAGS = ["wcag2a", "wcag2aa", "wcag21a", "wcag21aa", "wcag22aa"];
const INTERACTIVE_ROLES = [
  "button",
  "link",
  "tab",
  "checkbox",
  "radio",
  "switch",
  "menuitem",
  "option",
  "slider",
];
const INTERACTIVE_SELECTOR = [
  "button, a[href], input, textarea, select",
  ...INTERACTIVE_ROLES.map((role) => `[role=${role}]`),
].join();

export async function listAxeViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    // Legacy mode analyses in the page itself instead of opening a second one.
    .setLegacyMode()
    .withTags(WCAG_TAGS)
    // listSmallTargets applies a larger minimum, with the app's exemptions.
    .disableRules("target-size")
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary}\n${html}`),
  );
}

/** Omits the targets within an element whose testID starts with one of `exemptTestIdPrefixes`. */
export async function listSmallTargets(page: Page, exemptTestIdPrefixes: string[]) {
  const exemptSelector = [
    "[aria-hidden=true], [inert]",
    ...exemptTestIdPrefixes.map((prefix) => `[data-testid^="${prefix}"]`),
  ].join();
  const targets = await page
    .locator(INTERACTIVE_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (elements, selector) =>
        elements
          .filter((element) => !element.closest(selector))
          .map((element) => ({
            name: element.ariaLabel || element.textContent || element.outerHTML,
            width: Math.round(element.getBoundingClientRect().width),
            height: Math.round(element.getBoundingClientRect().height),
          })),
      exemptSelector,
    );
  return targets.filter(({ width, height }) => Math.min(width, height) < SIZES.touchTarget);
}
