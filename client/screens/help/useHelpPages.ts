import { useTranslation } from "react-i18next";

import type { HelpPage, HelpPageId } from "@/types/help";

/** Every page, in the spelling of the selected region. */
export function useHelpPages(): Record<HelpPageId, HelpPage> {
  const { t } = useTranslation();
  return t("help.pages", { returnObjects: true });
}
