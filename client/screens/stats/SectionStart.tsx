import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { SPACING } from "@/constants/theme";

/** A section heading and the section's first card, which mount together. */
export function SectionStart({
  title,
  children,
}: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <>
      <AppText role="heading" variant="heading" style={styles.heading}>
        {title}
      </AppText>
      {children}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: SPACING.md },
});
