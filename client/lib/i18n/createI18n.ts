import { createInstance, type i18n } from "i18next";

import { translation } from "@/locales/en";
import type { Spelling } from "@/types/settings";

import { applySpelling } from "./applySpelling";

export function createI18n(spelling: Spelling): i18n {
  const instance = createInstance();
  void instance.init({
    lng: spelling,
    resources: { [spelling]: { translation: applySpelling(translation, spelling) } },
    initAsync: false,
    // React Native renders strings as text; the HTML report escapes its own output.
    interpolation: { escapeValue: false },
  });
  // The built-in format constructs an Intl.NumberFormat for each distinct set of values.
  let numberFormat: Intl.NumberFormat | undefined;
  instance.services.formatter?.add("number", (value) => {
    numberFormat ??= new Intl.NumberFormat(spelling);
    return numberFormat.format(value);
  });
  return instance;
}
