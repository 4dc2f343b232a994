import { Children, Fragment, type PropsWithChildren, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { Icon } from "@/components/Icon";
import { Touchable } from "@/components/Touchable";
import { SPACING } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";
import type { IconName } from "@/types/icons";

interface MenuRowProps {
  icon: IconName;
  label: string;
  value?: string;
  onPress: () => void;
}

/** A navigation row inside a `MenuGroup`. */
export function MenuRow({ icon, label, value, onPress }: MenuRowProps): ReactElement {
  return (
    <Touchable
      aria-label={value === undefined ? label : `${label}, ${value}`}
      feedback="dim"
      onPress={onPress}
      style={styles.row}
    >
      <Icon name={icon} color="primary" />
      <View style={styles.text}>
        <AppText weight="medium">{label}</AppText>
        {value !== undefined && (
          <AppText variant="bodySmall" color="onSurfaceVariant">
            {value}
          </AppText>
        )}
      </View>
      <Icon name="chevron-right" />
    </Touchable>
  );
}

/** A card that draws a divider between its children. */
export function MenuGroup({ children }: PropsWithChildren): ReactElement {
  const { colors } = useTheme();
  return (
    <Card style={styles.group}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={index}>
          {index > 0 && <View style={[styles.divider, { backgroundColor: colors.divider }]} />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 54,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  text: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: SPACING.sm,
  },
  group: { gap: 0, paddingVertical: SPACING.xs },
  divider: { height: 1 },
});
