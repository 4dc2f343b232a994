import { type ReactElement, useRef } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/Notice";
import { Screen } from "@/components/Screen";
import { createEmptySnapshot } from "@/lib/backup/snapshot";
import type { Repositories } from "@/types/repositories";
import type { RootServices, Services } from "@/types/services";

import { RestoreFlow } from "./RestoreFlow";

export interface RecoveryScreenProps {
  rootServices: RootServices;
  /** Runs the app's startup again. */
  onRetry: () => void;
}

/** Restores into a new database. The unreadable one is quarantined only after the preview. */
export function RecoveryScreen({
  rootServices: { adapters, openRepositories },
  onRetry,
}: RecoveryScreenProps): ReactElement {
  const { t } = useTranslation();
  const repositoriesRef = useRef<Repositories>(null);

  async function openServices(): Promise<Services> {
    if (repositoriesRef.current === null) {
      await adapters.databaseFile.quarantineDatabaseFiles();
      repositoriesRef.current = await openRepositories();
    }
    return { adapters, repositories: repositoriesRef.current };
  }

  function startAppIfReplaced(): void {
    if (repositoriesRef.current !== null) {
      repositoriesRef.current = null;
      onRetry();
    }
  }

  return (
    <Screen title={t("restore.title")}>
      <RestoreFlow
        target={{
          readSnapshot: async () => createEmptySnapshot(),
          openServices,
          onClose: startAppIfReplaced,
        }}
        previewNotice={<Notice icon="shield" message={t("restore.preview.quarantine")} />}
        onDone={startAppIfReplaced}
      />
    </Screen>
  );
}
