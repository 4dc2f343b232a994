import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "./Button";
import { MessageView } from "./MessageView";

/** Replaces the form of an editor whose record no longer exists. */
export function DeletedRecordView({ title }: { title: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <MessageView icon="trash-2" title={title} message={t("errors.recordDeleted")}>
      <Button label={t("common.goBack")} onPress={() => navigation.goBack()} />
    </MessageView>
  );
}
