import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button } from "@/components/Button";
import { SPACING } from "@/constants/theme";
import { useToday } from "@/contexts/LocaleContext";
import { useIncidentCount } from "@/hooks/useIncidentPages";
import { resolveDateRange } from "@/lib/dates/resolveDateRange";
import type { IncidentFilter } from "@/types/incidentQuery";

/** Links to the last 30 days' severity-only incidents. The table's filter finds older ones. */
export function MissingDetailsLink({ individualId }: { individualId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dateRange = resolveDateRange("30days", useToday(), null);
  const filter: IncidentFilter = { individualId, dateRange, isMissingDetails: true };
  const incidentCount = useIncidentCount(filter);
  if (!incidentCount) {
    return null;
  }
  return (
    <Button
      isCompact
      variant="text"
      icon="edit-3"
      label={t("home.missingDetails", { count: incidentCount })}
      onPress={() =>
        navigation.navigate("IncidentList", { title: t("home.missingDetailsTitle"), filter })
      }
      style={styles.link}
    />
  );
}

const styles = StyleSheet.create({
  link: { marginTop: -SPACING.xs, marginBottom: -SPACING.md },
});
