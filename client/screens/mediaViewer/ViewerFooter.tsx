import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "@/components/AppText";
import { ListRow } from "@/components/ListRow";
import { SeverityBadge } from "@/components/SeverityBadge";
import { SPACING } from "@/constants/theme";
import { useFormatter } from "@/contexts/LocaleContext";
import type { Incident } from "@/types/entities";

import { MediaActionBar } from "./MediaActionBar";
import { useViewerItem } from "./useViewerItem";

interface ViewerFooterProps {
  mediaId: string;
  /** False when the viewer was opened from the incident's editor. */
  hasIncidentLink: boolean;
}

function IncidentLink({ incident }: { incident: Incident }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useNavigation();
  const { id: incidentId, individualId, severity } = incident;
  return (
    <ListRow
      title={t("common.openIncident")}
      subtitle={formatter.formatStart(incident)}
      accessibilityHint={formatter.formatSeverity(severity)}
      leading={<SeverityBadge severity={severity} />}
      hasChevron
      onPress={() => navigation.navigate("IncidentEditor", { individualId, incidentId })}
    />
  );
}

export function ViewerFooter({ mediaId, hasIncidentLink }: ViewerFooterProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const item = useViewerItem(mediaId);
  if (item === undefined) {
    return null;
  }
  return (
    <View style={[styles.footer, { paddingBottom: insets.bottom + SPACING.xs }]}>
      {hasIncidentLink && (
        <View style={styles.incident}>
          {item.incident ? (
            <IncidentLink incident={item.incident} />
          ) : (
            <AppText variant="label" color="onSurfaceVariant" align="center">
              {t("media.filter.generalDescription")}
            </AppText>
          )}
        </View>
      )}
      <MediaActionBar item={item} />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: SPACING.xs, paddingHorizontal: SPACING.lg },
  // The height of the link, so that the pager is not resized between items.
  incident: { minHeight: 62, justifyContent: "center" },
});
