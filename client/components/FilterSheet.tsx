import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/constants/theme";

import { Button } from "./Button";
import { Sheet } from "./Sheet";

interface FilterSheetProps {
  title: string;
  /** Number of matching incidents, shown on the closing button. */
  matchCount?: number;
  onClear: () => void;
  onClose: () => void;
  children: ReactNode;
}

/** A sheet of incident filters that apply as they change. */
export function FilterSheet({
  title,
  matchCount,
  onClear,
  onClose,
  children,
}: FilterSheetProps): ReactElement {
  const { t } = useTranslation();
  const closeLabel =
    matchCount === undefined ? t("common.done") : t("table.filters.show", { count: matchCount });
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <View style={styles.footer}>
          <Button variant="tonal" label={t("common.clear")} onPress={onClear} />
          <Button label={closeLabel} onPress={onClose} style={styles.closeButton} />
        </View>
      }
    >
      {children}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  closeButton: { flexGrow: 1, flexBasis: 170, paddingHorizontal: SPACING.sm },
});
