import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SafeAreaView } from "react-native-safe-area-context";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { MessageView } from "@/components/MessageView";
import { Notice } from "@/components/Notice";
import { useAdapters } from "@/contexts/ServicesContext";
import { useFileOperation } from "@/hooks/useFileOperation";
import { shareDatabaseFiles } from "@/lib/backup/shareDatabaseFiles";
import { findErrorCode } from "@/lib/findErrorCode";

function ShareDatabaseAction(): ReactElement {
  const { t } = useTranslation();
  const adapters = useAdapters();
  const { startOperation, isRunning, error } = useFileOperation();
  return (
    <>
      <Button
        variant="text"
        icon="share"
        label={t("startup.share")}
        isBusy={isRunning}
        onPress={() => startOperation(() => shareDatabaseFiles(adapters))}
      />
      {error ? (
        <Notice tone="error" message={t("startup.shareFailed")} />
      ) : (
        <AppText variant="caption" color="onSurfaceVariant" align="center">
          {t("startup.shareWarning")}
        </AppText>
      )}
    </>
  );
}

interface StartupFailureScreenProps {
  error: unknown;
  onRetry: () => void;
  onRestore: () => void;
}

export function StartupFailureScreen({
  error,
  onRetry,
  onRestore,
}: StartupFailureScreenProps): ReactElement {
  const { t } = useTranslation();
  const code = findErrorCode(error, ["storageFull", "databaseCorrupt", "databaseTooNew"]);
  const isCorrupt = code === "databaseCorrupt";
  const isUnreadable = isCorrupt || code === "databaseTooNew";
  return (
    <SafeAreaView style={{ flex: 1 }}>
      <MessageView
        icon="life-buoy"
        title={t(`startup.failures.${code}.title`)}
        message={t(`startup.failures.${code}.message`)}
      >
        {isUnreadable && (
          <Button
            variant={isCorrupt ? "primary" : "tonal"}
            icon="download"
            label={t("startup.restore")}
            onPress={onRestore}
          />
        )}
        <Button
          variant={isUnreadable ? "tonal" : "primary"}
          icon="refresh-cw"
          label={t("common.retry")}
          onPress={onRetry}
        />
        {isUnreadable && <ShareDatabaseAction />}
      </MessageView>
    </SafeAreaView>
  );
}
