import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { type ColorName, RADII, SPACING } from "@/constants/theme";
import { useInsetColor, useTheme } from "@/contexts/ThemeContext";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import type { IconName } from "@/types/icons";

import { AppText } from "./AppText";
import { ChipGroup } from "./Chip";
import { Icon } from "./Icon";

const TONES = {
  info: { icon: "info", color: "primary" },
  success: { icon: "check-circle", color: "success" },
  error: { icon: "alert-circle", color: "error" },
} satisfies Record<string, { icon: IconName; color: ColorName }>;

interface NoticeProps {
  tone?: keyof typeof TONES;
  icon?: IconName;
  title?: string;
  message: string;
  /** Compact buttons. */
  children?: ReactNode;
}

/** An inline explanation. The `error` tone is announced to screen readers. */
export function Notice({
  tone = "info",
  icon,
  title,
  message,
  children,
}: NoticeProps): ReactElement {
  const { colors } = useTheme();
  const insetColor = useInsetColor();
  const isError = tone === "error";
  useAnnouncement(isError ? [title, message].filter(Boolean).join(". ") : undefined);
  return (
    <View
      role={isError ? "alert" : undefined}
      style={[styles.notice, { backgroundColor: isError ? colors.errorContainer : insetColor }]}
    >
      <Icon name={icon ?? TONES[tone].icon} color={TONES[tone].color} />
      <View style={styles.content}>
        <View>
          {title !== undefined && <AppText variant="label">{title}</AppText>}
          <AppText variant="bodySmall" color={isError ? "onSurface" : "onSurfaceVariant"}>
            {message}
          </AppText>
        </View>
        {children !== undefined && <ChipGroup>{children}</ChipGroup>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: "row", gap: SPACING.md, padding: 14, borderRadius: RADII.row },
  content: { flex: 1, gap: SPACING.md },
});
