import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SafeAreaView } from "react-native-safe-area-context";

import { Button } from "@/components/Button";
import { MessageView } from "@/components/MessageView";
import { hasErrorCode } from "@/lib/errors";

interface StartupFailureScreenProps {
  error: unknown;
  onRetry: () => void;
}

export function StartupFailureScreen({ error, onRetry }: StartupFailureScreenProps): ReactElement {
  const { t } = useTranslation();
  const isStorageFull = hasErrorCode(error, "storageFull");
  return (
    <SafeAreaView style={{ flex: 1 }}>
      <MessageView
        icon="life-buoy"
        title={t("startup.failedTitle")}
        message={t(isStorageFull ? "startup.storageFullMessage" : "startup.failedMessage")}
      >
        <Button icon="refresh-cw" label={t("common.retry")} onPress={onRetry} />
      </MessageView>
    </SafeAreaView>
  );
}
