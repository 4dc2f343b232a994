import { useTranslation } from "react-i18next";

import { useFormatter } from "@/contexts/LocaleContext";
import { useServices } from "@/contexts/ServicesContext";
import { findOtherNames } from "@/lib/sharing/findOtherNames";
import { requestConfirmation } from "@/stores/dialogStore";

/**
 * `texts` is all the user text about to be shared for `individualId`, category labels included.
 * Resolves with true when it names no other individual or the user chooses to share anyway.
 */
export type ConfirmSharing = (individualId: string, texts: readonly string[]) => Promise<boolean>;

export function useOtherNameWarning(): ConfirmSharing {
  const { t } = useTranslation();
  const { formatList } = useFormatter();
  const { repositories } = useServices();

  return async (individualId, texts) => {
    const individuals = await repositories.individuals.listIndividuals();
    const names = findOtherNames(texts, individuals, individualId);
    if (names.length === 0) {
      return true;
    }
    return requestConfirmation({
      title: t("csvExport.otherNames.title", { count: names.length }),
      message: t("csvExport.otherNames.message", { names: formatList(names) }),
      confirmLabel: t("csvExport.otherNames.confirm"),
      cancelLabel: t("csvExport.otherNames.cancel"),
      isDestructive: true,
    });
  };
}
