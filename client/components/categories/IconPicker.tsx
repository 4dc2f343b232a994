import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { type ReactElement, useDeferredValue, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { CategoryIcon } from "@/components/CategoryIcon";
import { MessageView } from "@/components/MessageView";
import { SearchField } from "@/components/SearchField";
import { Touchable } from "@/components/Touchable";
import { SUGGESTED_ICONS } from "@/constants/suggestedIcons";
import { RADII, SPACING } from "@/constants/theme";
import { useInsetColor, useTheme } from "@/contexts/ThemeContext";
import { searchIconNames } from "@/lib/categories/searchIconNames";

const CELL_PADDING = 3;

interface IconPickerProps {
  value: string;
  onChange: (iconName: string) => void;
}

function IconGrid({
  iconNames,
  value,
  onChange,
}: IconPickerProps & { iconNames: string[] }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insetColor = useInsetColor();
  return (
    <View role="radiogroup" aria-label={t("categories.icon")} style={styles.grid}>
      {iconNames.map((name) => (
        <Touchable
          key={name}
          role="radio"
          aria-label={name.replace(/-/g, " ")}
          aria-checked={name === value}
          feedback="dim"
          onPress={() => onChange(name)}
          style={styles.cell}
        >
          <View
            style={[styles.tile, { backgroundColor: name === value ? colors.primary : insetColor }]}
          >
            <CategoryIcon name={name} color={name === value ? "onPrimary" : "primary"} />
          </View>
        </Touchable>
      ))}
    </View>
  );
}

function listSuggestedIcons(pinnedName: string): string[] {
  return SUGGESTED_ICONS.includes(pinnedName)
    ? SUGGESTED_ICONS
    : [pinnedName, ...SUGGESTED_ICONS.slice(0, -1)];
}

export function IconPicker({ value, onChange }: IconPickerProps): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState("");
  // Not `value`, so that selecting a suggestion does not move the other tiles.
  const [pinnedName, setPinnedName] = useState(value);
  const deferredText = useDeferredValue(searchText.trim());
  const iconNames =
    deferredText === ""
      ? listSuggestedIcons(pinnedName)
      : searchIconNames(Object.keys(MaterialCommunityIcons.glyphMap), deferredText);
  return (
    <View style={styles.picker}>
      <AppText variant="label">{t("categories.icon")}</AppText>
      <SearchField
        label={t("categories.searchIcons")}
        value={searchText}
        onChangeText={(text) => {
          setSearchText(text);
          setPinnedName(value);
        }}
      />
      <View style={styles.results}>
        {iconNames.length > 0 ? (
          <IconGrid iconNames={iconNames} value={value} onChange={onChange} />
        ) : (
          <MessageView
            isInline
            icon="search"
            title={t("categories.noIconsTitle")}
            message={t("categories.noIconsMessage")}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: 6, marginTop: SPACING.xs },
  // The height of the suggestions, so that the sheet does not shrink during a search.
  results: { minHeight: 270 },
  grid: { flexDirection: "row", flexWrap: "wrap", marginHorizontal: -CELL_PADDING },
  cell: { width: "16.66%", padding: CELL_PADDING },
  tile: { height: 48, alignItems: "center", justifyContent: "center", borderRadius: RADII.segment },
});
