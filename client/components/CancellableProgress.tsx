import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SIZES } from "@/constants/theme";

import { Button } from "./Button";
import { ProgressBar } from "./ProgressBar";

interface CancellableProgressProps {
  label: string;
  /** A pending `useProgressMutation`. */
  mutation: { fraction: number; abortOperation: () => void };
}

/** Cancel is above the bar, so that a repeated tap on the button it replaces cancels nothing. */
export function CancellableProgress({ label, mutation }: CancellableProgressProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Button
        isCompact
        variant="tonal"
        label={t("common.cancel")}
        onPress={mutation.abortOperation}
      />
      <View style={styles.progress}>
        <ProgressBar label={label} fraction={mutation.fraction} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  progress: { minHeight: SIZES.primaryButton, justifyContent: "center" },
});
