import { type ReactElement, useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";

import { LoadingView } from "@/components/LoadingView";
import { MessageView } from "@/components/MessageView";
import { OpenSettingsButton } from "@/components/PermissionNotice";
import { Screen } from "@/components/Screen";
import { useErrorToast } from "@/hooks/useErrorToast";
import { usePermission } from "@/hooks/usePermission";

import { ContactList } from "./ContactList";
import { ManualEntryButton } from "./ManualEntryButton";

export function ContactImportScreen(): ReactElement {
  const { t } = useTranslation();
  const showErrorToast = useErrorToast();
  const { status, isGranted, requestAccess } = usePermission("contacts");
  const [hasRequested, setHasRequested] = useState(false);

  const requestOnMount = useEffectEvent(() =>
    requestAccess()
      .catch(showErrorToast)
      .finally(() => setHasRequested(true)),
  );
  useEffect(() => void requestOnMount(), []);

  return (
    <Screen title={t("contacts.title")}>
      {isGranted && <ContactList isAccessLimited={status === "limited"} />}
      {!isGranted && !hasRequested && <LoadingView />}
      {!isGranted && hasRequested && (
        <MessageView
          icon="book"
          title={t("permissions.contacts.title")}
          message={t("permissions.contacts.message")}
        >
          <ManualEntryButton />
          <OpenSettingsButton />
        </MessageView>
      )}
    </Screen>
  );
}
