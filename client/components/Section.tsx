import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { SPACING } from "@/constants/theme";

import { AppText } from "./AppText";

interface SectionProps extends Omit<ViewProps, "style"> {
  title: string;
  caption?: string;
}

/** A titled part of a page, without the fill and padding of a `Card`. */
export function Section({ title, caption, children, ...viewProps }: SectionProps): ReactElement {
  return (
    <View {...viewProps} style={styles.section}>
      <View style={styles.header}>
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        {caption !== undefined && (
          <AppText variant="caption" color="onSurfaceVariant">
            {caption}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  header: { marginBottom: 2 },
});
