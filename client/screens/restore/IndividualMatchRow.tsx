import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { IndividualAvatar } from "@/components/IndividualAvatar";
import { SPACING } from "@/constants/theme";
import type { IndividualMatch } from "@/types/merge";

export function IndividualMatchRow({
  match: { incoming, local },
}: {
  match: IndividualMatch;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <IndividualAvatar individual={local ?? { ...incoming, photoUri: null }} size={40} />
      <View style={styles.text}>
        <AppText variant="subheading">{incoming.name}</AppText>
        <AppText variant="caption" color="onSurfaceVariant">
          {local
            ? t("restore.preview.matchedIndividual", { name: local.name })
            : t("restore.preview.newIndividual")}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  text: { flex: 1 },
});
