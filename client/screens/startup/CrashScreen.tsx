import type { ReactElement } from "react";
import type { FallbackProps } from "react-error-boundary";
import { useTranslation } from "react-i18next";
import { SafeAreaView } from "react-native-safe-area-context";

import { Button } from "@/components/Button";
import { MessageView } from "@/components/MessageView";

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  return (
    <SafeAreaView style={{ flex: 1 }}>
      <MessageView
        icon="life-buoy"
        title={t("errors.crashTitle")}
        message={t("errors.crashMessage")}
      >
        <Button icon="refresh-cw" label={t("common.retry")} onPress={resetErrorBoundary} />
      </MessageView>
    </SafeAreaView>
  );
}
