import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { IconButton } from "@/components/IconButton";
import { IndividualAvatar } from "@/components/IndividualAvatar";
import { Touchable } from "@/components/Touchable";
import { SPACING } from "@/constants/theme";
import { useFormatter, useToday } from "@/contexts/LocaleContext";
import { useIndividualMenu } from "@/hooks/useIndividualMenu";
import { getStartDate } from "@/lib/dates/incidentStart";
import { addDays } from "@/lib/dates/localDate";
import type { IncidentStart } from "@/types/entities";
import type { IndividualListItem } from "@/types/repositories/individuals";

function useLastIncidentText(start: IncidentStart | null): string {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  if (start === null) {
    return t("home.noIncidents");
  }
  const date = getStartDate(start);
  if (date === today) {
    return start.isTimeKnown
      ? t("home.lastIncidentTodayAt", { time: formatter.formatStartTime(start) })
      : t("home.lastIncidentToday");
  }
  return date === addDays(today, -1)
    ? t("home.lastIncidentYesterday")
    : t("home.lastIncidentOn", { date: formatter.formatShortDate(date) });
}

export function IndividualCardHeader({
  individual,
}: {
  individual: IndividualListItem;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openMenu = useIndividualMenu(individual);
  const lastIncidentText = useLastIncidentText(individual.lastIncident);
  return (
    <View style={styles.header}>
      <Touchable
        aria-label={t("home.openIndividual", { name: individual.name })}
        accessibilityHint={lastIncidentText}
        feedback="dim"
        onPress={() => navigation.navigate("Individual", { individualId: individual.id })}
        style={styles.link}
      >
        <IndividualAvatar individual={individual} size={52} />
        <View style={styles.text}>
          <View style={styles.nameRow}>
            <AppText variant="heading" numberOfLines={2} style={styles.name}>
              {individual.name}
            </AppText>
            <Icon name="chevron-right" />
          </View>
          <AppText variant="bodySmall" color="onSurfaceVariant">
            {lastIncidentText}
          </AppText>
        </View>
      </Touchable>
      <IconButton
        icon="more-vertical"
        label={t("home.optionsFor", { name: individual.name })}
        onPress={openMenu}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", marginRight: -SPACING.md },
  link: { flex: 1, flexDirection: "row", alignItems: "center", gap: SPACING.md },
  text: { flex: 1 },
  nameRow: { flexDirection: "row", alignItems: "center", gap: 2, paddingRight: SPACING.sm },
  name: { minWidth: 0 },
});
