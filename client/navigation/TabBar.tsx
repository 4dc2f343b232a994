import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { Route } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { Touchable } from "@/components/Touchable";
import { RADII, SIZES, SPACING } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";
import type { IconName } from "@/types/icons";
import type { IndividualTabParams } from "@/types/routes";

type TabName = keyof IndividualTabParams;

const TAB_ICONS: Record<TabName, IconName> = {
  Calendar: "calendar",
  Table: "list",
  DailyLog: "sun",
  Notes: "file-text",
  Media: "image",
  Stats: "bar-chart-2",
};

interface TabButtonProps extends Pick<BottomTabBarProps, "navigation"> {
  route: Route<string>;
  index: number;
  tabCount: number;
  isSelected: boolean;
}

function TabButton({
  navigation,
  route,
  index,
  tabCount,
  isSelected,
}: TabButtonProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const tabName = route.name as TabName;
  const label = t(`individual.tabs.${tabName}`);
  const position = t("individual.tabPosition", { position: index + 1, totalCount: tabCount });
  const color = isSelected ? "primary" : "onSurfaceVariant";
  return (
    <Touchable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      // The tab role maps to no VoiceOver trait.
      aria-valuetext={Platform.OS === "ios" ? position : undefined}
      // Six labels leave no room to scale; iOS shows an enlarged label on a long press.
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      feedback="dim"
      onPress={() => navigation.navigate(route.name, route.params)}
      style={styles.tab}
    >
      <View
        style={[
          styles.indicator,
          { backgroundColor: isSelected ? colors.primaryContainer : colors.background },
        ]}
      >
        <Icon name={TAB_ICONS[tabName]} color={color} />
      </View>
      <AppText
        variant="caption"
        weight={isSelected ? "bold" : "medium"}
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      role="tablist"
      style={[styles.bar, { borderTopColor: colors.divider, paddingBottom: insets.bottom }]}
    >
      {state.routes.map((route, index) => (
        <TabButton
          key={route.key}
          navigation={navigation}
          route={route}
          index={index}
          tabCount={state.routes.length}
          isSelected={index === state.index}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", paddingHorizontal: SPACING.xs, borderTopWidth: 1 },
  tab: { flex: 1, height: SIZES.tabBar, alignItems: "center", gap: 2, paddingTop: SPACING.sm },
  indicator: {
    width: 48,
    height: 30,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
  },
  // In a 320-point window, the longest label is wider than its tab.
  label: { minWidth: 60, fontSize: 11, textAlign: "center" },
});
