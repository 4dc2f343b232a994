import { createInstance, type i18n } from "i18next";

import { translation } from "@/locales/en";
import type { Spelling } from "@/types/settings";

import { applySpelling } from "./applySpelling";
import { formatNumber } from "./formatNumber";

export function createI18n(spelling: Spelling): i18n {
  const instance = createInstance();
  void instance.init({
    lng: spelling,
    resources: { [spelling]: { translation: applySpelling(translation, spelling) } },
    initAsync: false,
    // React Native renders strings as text; the HTML report escapes its own output.
    interpolation: { escapeValue: false },
  });
  instance.services.formatter?.add("number", (value) => formatNumber(value));
  return instance;
}
