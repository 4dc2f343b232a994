import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "@/components/Screen";
import { useServices } from "@/contexts/ServicesContext";
import type { StackScreenProps } from "@/types/routes";

import { RestoreFlow } from "./RestoreFlow";
import type { RestoreTarget } from "./useRestoreFlow";

export function RestoreScreen({ navigation }: StackScreenProps<"Restore">): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const target: RestoreTarget = {
    readSnapshot: (options) => services.repositories.backup.readSnapshot(options),
    openServices: async () => services,
  };
  return (
    <Screen title={t("restore.title")}>
      <RestoreFlow target={target} onDone={() => navigation.popToTop()} />
    </Screen>
  );
}
