import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { ListRow } from "@/components/ListRow";
import { Screen } from "@/components/Screen";
import { ScrollContent } from "@/components/ScrollContent";
import { REGION_CONVENTIONS, REGIONS } from "@/constants/regions";
import { RADII, SPACING } from "@/constants/theme";
import { useToday } from "@/contexts/LocaleContext";
import { useTheme } from "@/contexts/ThemeContext";
import { useUpdateSettings } from "@/hooks/useUpdateSettings";
import { createDateFormatter } from "@/lib/dates/createDateFormatter";
import { toLocalTime } from "@/lib/dates/localDate";
import { useSettingsStore } from "@/stores/settingsStore";
import type { LocalTime } from "@/types/dates";
import type { Region } from "@/types/settings";

interface RegionRowProps {
  region: Region;
  exampleTime: LocalTime;
}

function RegionRow({ region, exampleTime }: RegionRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const today = useToday();
  const updateSettings = useUpdateSettings();
  const isSelected = useSettingsStore((settings) => settings.region === region);
  const formatter = createDateFormatter(region, today);
  const example = t("settings.region.example", {
    numericDate: formatter.formatNumericDate(today),
    dayMonth: formatter.formatDayMonth(today),
    time: formatter.formatTime(exampleTime),
  });
  const weekday = formatter.formatWeekday(REGION_CONVENTIONS[region].firstWeekday, "long");
  const backgroundColor = isSelected ? colors.primary : colors.primaryContainer;
  return (
    <ListRow
      title={t(`settings.region.names.${region}`)}
      subtitle={`${example}\n${t("settings.region.weekStart", { weekday })}`}
      leading={
        <View style={[styles.badge, { backgroundColor }]}>
          <AppText
            variant="label"
            color={isSelected ? "onPrimary" : "primary"}
            maxFontSizeMultiplier={1}
          >
            {region}
          </AppText>
        </View>
      }
      isSelected={isSelected}
      onPress={() => updateSettings({ region })}
    />
  );
}

export function RegionScreen(): ReactElement {
  const { t } = useTranslation();
  const [exampleTime] = useState(() => toLocalTime(Date.now()));
  return (
    <Screen title={t("settings.menu.region")}>
      <ScrollContent>
        <AppText variant="bodySmall" color="onSurfaceVariant">
          {t("settings.region.introduction")}
        </AppText>
        <View role="radiogroup" aria-label={t("settings.menu.region")} style={styles.list}>
          {REGIONS.map((region) => (
            <RegionRow key={region} region={region} exampleTime={exampleTime} />
          ))}
        </View>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
  badge: {
    width: 40,
    height: 40,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
  },
});
