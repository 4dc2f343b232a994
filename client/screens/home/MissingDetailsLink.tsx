import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button } from "@/components/Button";
import { NEWEST_FIRST } from "@/constants/incidentSort";
import { SPACING } from "@/constants/theme";
import { useToday } from "@/contexts/LocaleContext";
import { useIndividual } from "@/hooks/useIndividuals";
import { useRepositoryQuery } from "@/hooks/useRepositoryQuery";
import { resolveDateRange } from "@/lib/dates/resolveDateRange";
import type { IncidentFilter } from "@/types/incidentQuery";

/** Links to the last 30 days' severity-only incidents. The table's filter finds older ones. */
export function MissingDetailsLink({ individualId }: { individualId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const name = useIndividual(individualId)?.name ?? "";
  const dateRange = resolveDateRange("30days", useToday(), null);
  const filter: IncidentFilter = { individualId, dateRange, isMissingDetails: true };
  const { data } = useRepositoryQuery(["missingDetails", filter], async ({ incidents }) => {
    const incidentCount = await incidents.countIncidents(filter);
    const [soleIncident] =
      incidentCount === 1
        ? await incidents.listIncidents(filter, NEWEST_FIRST, { offset: 0, limit: 1 })
        : [];
    return { incidentCount, soleIncidentId: soleIncident?.id };
  });

  function openIncidents(): void {
    if (data?.soleIncidentId) {
      navigation.navigate("IncidentEditor", { individualId, incidentId: data.soleIncidentId });
    } else {
      navigation.navigate("IncidentList", {
        title: t("home.missingDetailsTitle", { name }),
        filter,
      });
    }
  }

  if (!data?.incidentCount) {
    return null;
  }
  return (
    <Button
      isCompact
      variant="text"
      icon="edit-3"
      label={t("home.missingDetails", { count: data.incidentCount })}
      onPress={openIncidents}
      style={styles.link}
    />
  );
}

const styles = StyleSheet.create({
  link: { marginTop: -SPACING.xs, marginBottom: -SPACING.md },
});
