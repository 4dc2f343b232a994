import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { Touchable, type TouchableProps } from "@/components/Touchable";
import { type ColorName, COMPACT_MAX_FONT_SCALE, SIZES, SPACING } from "@/constants/theme";
import type { IconName } from "@/types/icons";

import { useMediaActions } from "./useMediaActions";
import type { ViewerItem } from "./useViewerItem";

interface ActionButtonProps extends Omit<TouchableProps, "children"> {
  icon: IconName;
  label: string;
  color?: ColorName;
}

function ActionButton({ icon, label, color, ...touchableProps }: ActionButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} feedback="dim" {...touchableProps} style={styles.button}>
      <Icon name={icon} size={22} color={color} />
      <AppText variant="caption" color={color} maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
        {label}
      </AppText>
    </Touchable>
  );
}

export function MediaActionBar({ item }: { item: ViewerItem }): ReactElement {
  const { t } = useTranslation();
  const actions = useMediaActions(item);
  return (
    <View style={styles.bar}>
      <ActionButton
        icon="mail"
        label={t("media.viewer.email")}
        disabled={item.isFileMissing}
        onPress={actions.emailMedia}
      />
      <ActionButton
        icon="share"
        label={t("media.viewer.share")}
        disabled={item.isFileMissing}
        onPress={actions.shareMedia}
      />
      <ActionButton
        icon="download"
        label={t("media.viewer.save")}
        aria-label={t("media.viewer.saveLabel")}
        disabled={item.isFileMissing}
        onPress={actions.saveToLibrary}
      />
      <ActionButton
        icon="trash-2"
        label={t("common.delete")}
        color="error"
        onPress={actions.deleteMedia}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row" },
  button: {
    flex: 1,
    height: SIZES.tabBar,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.xs,
  },
});
