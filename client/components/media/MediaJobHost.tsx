import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useKeepAwake } from "@/hooks/useKeepAwake";
import { useMediaStore } from "@/stores/mediaStore";

import { usePendingSelection } from "./usePendingSelection";
import { useVideoCompression } from "./useVideoCompression";
import { Button } from "../Button";
import { ProgressBar } from "../ProgressBar";
import { Sheet } from "../Sheet";

/**
 * Runs the media work that belongs to no screen. An import's progress is modal, so that its draft
 * cannot be saved or discarded before the last row is inserted.
 */
export function MediaJobHost(): ReactNode {
  const { t } = useTranslation();
  const importJob = useMediaStore((state) => state.importJob);
  const isCompressing = useMediaStore((state) => state.compressionJob !== null);
  usePendingSelection();
  useVideoCompression();
  // Auto-lock suspends the app, which fails the encoder and uses up one compression attempt.
  useKeepAwake(importJob !== null || isCompressing);

  if (importJob === null) {
    return null;
  }
  return (
    <Sheet
      title={t("media.import.title")}
      description={t("media.import.description")}
      onClose={importJob.cancelJob}
      footer={<Button variant="tonal" label={t("common.cancel")} onPress={importJob.cancelJob} />}
    >
      <ProgressBar label={t("media.import.progress")} fraction={importJob.fraction} />
    </Sheet>
  );
}
