import { createInstance, type i18n } from "i18next";

import { translation } from "@/locales/en";
import type { Spelling } from "@/types/settings";

import { applySpelling } from "./applySpelling";
import { formatNumber } from "./formatNumber";

/** Respells each section of `translation` on first use, because a launch needs few of them. */
function createResources(spelling: Spelling): object {
  const resources = {};
  Object.entries(translation).forEach(([sectionName, section]) => {
    let respelledSection: object | undefined;
    Object.defineProperty(resources, sectionName, {
      enumerable: true,
      get: () => (respelledSection ??= applySpelling(section, spelling)),
    });
  });
  return resources;
}

export function createI18n(spelling: Spelling): i18n {
  const instance = createInstance();
  void instance.init({
    lng: spelling,
    resources: { [spelling]: { translation: createResources(spelling) } },
    initAsync: false,
    // React Native renders strings as text; the HTML report escapes its own output.
    interpolation: { escapeValue: false },
  });
  instance.services.formatter?.add("number", (value) => formatNumber(value));
  return instance;
}
