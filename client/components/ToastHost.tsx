import { type ReactNode, useContext, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { RADII, SIZES, SPACING } from "@/constants/theme";
import { IsLockedContext } from "@/contexts/AppLockContext";
import { useAdapters } from "@/contexts/ServicesContext";
import { useTheme } from "@/contexts/ThemeContext";
import { useSheetStore } from "@/stores/sheetStore";
import { expireToast, runToastAction, type Toast, useToastStore } from "@/stores/toastStore";

import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { Touchable } from "./Touchable";

const SHORT_TIMEOUT_MS = 4_000;
/** For errors and for toasts with an action such as Undo. */
export const LONG_TOAST_TIMEOUT_MS = 10_000;

function getTimeoutMs({ tone, actions }: Toast): number {
  return tone === "error" || actions ? LONG_TOAST_TIMEOUT_MS : SHORT_TIMEOUT_MS;
}

/** Renders, announces and expires the toast that `toastStore` holds. */
export function ToastHost(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { haptics, screenReader } = useAdapters();
  const insets = useSafeAreaInsets();
  const { toast, bottomOffset } = useToastStore();
  const isLocked = useContext(IsLockedContext);
  const isSheetOpen = useSheetStore(({ sheetIds }) => sheetIds.length > 0);

  useEffect(() => {
    if (toast === null || isLocked) {
      return undefined;
    }
    haptics.playEffect(toast.tone ?? "success");
    screenReader.announceMessage(toast.message);
    if (toast.isPersistent) {
      return undefined;
    }
    const timeoutId = setTimeout(expireToast, getTimeoutMs(toast));
    if (toast.actions) {
      // Reaching an action with a screen reader can take longer than the timeout.
      void screenReader.isEnabled().then((isEnabled) => isEnabled && clearTimeout(timeoutId));
    }
    return () => clearTimeout(timeoutId);
  }, [toast, isLocked, haptics, screenReader]);

  if (toast === null) {
    return null;
  }
  const position = isSheetOpen
    ? { top: insets.top + SPACING.sm }
    : { bottom: insets.bottom + bottomOffset + SPACING.md };
  return (
    <KeyboardStickyView
      enabled={!isSheetOpen}
      offset={{ opened: insets.bottom }}
      style={[styles.container, position]}
    >
      <View role="alert" style={[styles.toast, { backgroundColor: colors.inverseSurface }]}>
        <Icon
          name={toast.tone === "error" ? "alert-circle" : "check-circle"}
          color="inversePrimary"
        />
        <View style={styles.content}>
          <AppText
            variant="bodySmall"
            weight="medium"
            color="onInverseSurface"
            style={styles.message}
          >
            {toast.message}
          </AppText>
          <View style={styles.actions}>
            {toast.actions?.map((action) => (
              <Touchable
                key={action.label}
                feedback="dim"
                onPress={() => runToastAction(action)}
                style={styles.action}
              >
                <AppText variant="label" weight="bold" color="inversePrimary">
                  {action.label}
                </AppText>
              </Touchable>
            ))}
          </View>
        </View>
        <IconButton
          icon="x"
          label={t("common.dismiss")}
          color="onInverseSurface"
          onPress={expireToast}
        />
      </View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  container: { position: "absolute", left: SPACING.lg, right: SPACING.lg },
  toast: {
    flexDirection: "row",
    alignItems: "center",
    padding: SPACING.xs,
    paddingLeft: SPACING.lg,
    borderRadius: RADII.row,
  },
  content: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: SPACING.md,
    paddingLeft: SPACING.md,
  },
  message: { paddingVertical: SPACING.sm },
  actions: { flexDirection: "row", flexWrap: "wrap", flexShrink: 1, columnGap: SPACING.xl },
  action: { minHeight: SIZES.touchTarget, minWidth: SIZES.touchTarget, justifyContent: "center" },
});
