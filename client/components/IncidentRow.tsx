import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/constants/theme";
import { useFormatter } from "@/contexts/LocaleContext";
import { listCategoryLabels } from "@/lib/categories/listCategoryLabels";
import { isMissingDetails } from "@/lib/incidents/isMissingDetails";
import type { IncidentListItem } from "@/types/incidentQuery";

import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { ListRow } from "./ListRow";
import { SeverityBadge } from "./SeverityBadge";

const ATTACHMENT_TYPES = [
  { countField: "videoCount", icon: "video", labelKey: "common.videoCount" },
  { countField: "photoCount", icon: "image", labelKey: "common.photoCount" },
  { countField: "noteCount", icon: "file-text", labelKey: "common.noteCount" },
] as const;

interface IncidentRowProps {
  incident: IncidentListItem;
  /** The result of one `useCategoryLabels` call, shared by every row of a list. */
  categoryLabels: ReadonlyMap<string, string>;
  /** True when a heading above the row already names the date. */
  isDateHidden?: boolean;
}

/** An incident's summary, which opens its editor. */
export function IncidentRow({
  incident,
  categoryLabels,
  isDateHidden = false,
}: IncidentRowProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useNavigation();
  const { id: incidentId, individualId, severity, durationMin, receivedFrom } = incident;

  const behaviours = listCategoryLabels(incident, "behaviour", categoryLabels);
  const details = [
    isDateHidden ? formatter.formatStartTime(incident) : formatter.formatStart(incident),
    durationMin !== null && formatter.formatDuration(durationMin),
    ...listCategoryLabels(incident, "location", categoryLabels),
    receivedFrom && t("table.row.receivedFrom", { name: receivedFrom }),
  ].filter(Boolean);
  const attachmentTypes = ATTACHMENT_TYPES.filter(({ countField }) => incident[countField] > 0);
  const detailsPrompt = isMissingDetails(incident) && t("table.row.addDetails");
  const accessibleName = [
    formatter.formatSeverity(severity),
    ...behaviours,
    ...details,
    ...attachmentTypes.map(({ countField, labelKey }) =>
      t(labelKey, { count: incident[countField] }),
    ),
    detailsPrompt,
  ]
    .filter(Boolean)
    .join(", ");

  return (
    <ListRow
      aria-label={accessibleName}
      title={behaviours.join(" · ") || t(`severity.names.level${severity}`)}
      subtitle={details.join(" · ")}
      leading={<SeverityBadge severity={severity} />}
      trailing={
        <View style={styles.trailing}>
          {attachmentTypes.map(({ icon }) => (
            <Icon key={icon} name={icon} size={16} color="onSurfaceVariant" />
          ))}
          {detailsPrompt && (
            <AppText variant="caption" weight="semibold" color="primary" align="right">
              {detailsPrompt}
            </AppText>
          )}
        </View>
      }
      onPress={() => navigation.navigate("IncidentEditor", { individualId, incidentId })}
    />
  );
}

const styles = StyleSheet.create({
  trailing: {
    maxWidth: "35%",
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    gap: SPACING.xs,
  },
});
