import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { SIZES, SPACING } from "@/constants/theme";
import type { IconName } from "@/types/icons";

import { AppText } from "./AppText";
import { Illustration } from "./Illustration";

interface MessageViewProps {
  /** Subject of the illustration. Without it, the logo is shown. */
  icon?: IconName;
  title: string;
  message?: string;
  /** Smaller and without its own scroll view, for use inside a list or a card. */
  isInline?: boolean;
  /** Buttons for the next step. */
  children?: ReactNode;
}

/** An illustrated empty, error, denied or success state. */
export function MessageView({
  icon,
  title,
  message,
  isInline = false,
  children,
}: MessageViewProps): ReactElement {
  const content = (
    <View style={styles.column}>
      <Illustration icon={icon} size={isInline ? 112 : 176} />
      <View style={styles.text}>
        <AppText role="heading" variant={isInline ? "heading" : "headline"} align="center">
          {title}
        </AppText>
        {message !== undefined && (
          <AppText
            variant={isInline ? "bodySmall" : "body"}
            color="onSurfaceVariant"
            align="center"
          >
            {message}
          </AppText>
        )}
      </View>
      {children !== undefined && <View style={styles.actions}>{children}</View>}
    </View>
  );
  if (isInline) {
    return content;
  }
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.page}>
      {content}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: {
    flexGrow: 1,
    justifyContent: "center",
    paddingHorizontal: SPACING.lg,
    paddingBottom: SIZES.floatingButtonClearance,
  },
  column: { alignItems: "center", gap: SPACING.xxl, padding: SPACING.md },
  text: { maxWidth: 300, gap: SPACING.sm },
  actions: { alignSelf: "stretch", gap: SPACING.md },
});
