import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { COMPACT_MAX_FONT_SCALE, SIZES, SPACING } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";

import { AppText } from "./AppText";
import { IconButton } from "./IconButton";

interface ScreenProps {
  title: string;
  /** An avatar or logo before the title. */
  titleImage?: ReactNode;
  /** Editors close with a cross; other screens go back with a chevron. */
  isEditor?: boolean;
  /** Replaces the back button. */
  leading?: ReactNode;
  trailing?: ReactNode;
  children: ReactNode;
}

/** The page background, top safe area and header of a stack screen. */
export function Screen({
  title,
  titleImage,
  isEditor = false,
  leading,
  trailing,
  children,
}: ScreenProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { backgroundColor: colors.background, paddingTop: insets.top }]}>
      <View style={styles.header}>
        {leading ?? (
          <IconButton
            icon={isEditor ? "x" : "chevron-left"}
            label={t(isEditor ? "common.close" : "common.back")}
            onPress={() => navigation.goBack()}
          />
        )}
        <View style={styles.title}>
          {titleImage}
          <AppText
            role="heading"
            variant="heading"
            numberOfLines={1}
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          >
            {title}
          </AppText>
        </View>
        <View style={styles.trailing}>{trailing}</View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: {
    height: 56,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    paddingHorizontal: 6,
  },
  title: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
  },
  trailing: { minWidth: SIZES.touchTarget, flexDirection: "row" },
});
