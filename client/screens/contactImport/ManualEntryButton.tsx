import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import type { StackScreenProps } from "@/types/routes";

export function ManualEntryButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<StackScreenProps<"ContactImport">["navigation"]>();
  return (
    <Button
      icon="edit-2"
      label={t("contacts.enterManually")}
      onPress={() => navigation.replace("IndividualEditor")}
    />
  );
}
