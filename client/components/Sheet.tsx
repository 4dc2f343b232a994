import { Portal } from "@gorhom/portal";
import { useIsFocused } from "@react-navigation/native";
import { type ReactElement, type ReactNode, useEffect, useEffectEvent, useId } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, Pressable, ScrollView, StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import Animated from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { COMPACT_MAX_FONT_SCALE, RADII, SPACING } from "@/constants/theme";
import { useAdapters } from "@/contexts/ServicesContext";
import { IsOnSurfaceContext, useTheme } from "@/contexts/ThemeContext";
import { useSheetFocus } from "@/hooks/useSheetFocus";
import { useSheetMotion } from "@/hooks/useSheetMotion";
import { registerSheet, useSheetStore } from "@/stores/sheetStore";

import { AppText } from "./AppText";
import { IconButton } from "./IconButton";

interface SheetProps {
  title: string;
  description?: string;
  /** Requested by the close button, the scrim, a downward drag and Android Back. */
  onClose: () => void;
  /** Pinned below the scrolling content. */
  footer?: ReactNode;
  children?: ReactNode;
}

function SheetLayer({ title, description, onClose, footer, children }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { backButton } = useAdapters();
  const insets = useSafeAreaInsets();
  const sheetId = useId();
  const isCovered = useSheetStore(({ sheetIds }) => sheetIds.slice(0, -1).includes(sheetId));
  const { scrimStyle, panelStyle, dragGesture } = useSheetMotion(onClose);
  const { titleRef, scrollViewRef, contentRef } = useSheetFocus();
  const handleBackPress = useEffectEvent(onClose);

  useEffect(() => registerSheet(sheetId), [sheetId]);
  useEffect(() => backButton.subscribeToPresses(() => handleBackPress()), [backButton]);

  return (
    <View aria-hidden={isCovered} style={StyleSheet.absoluteFill}>
      <Animated.View
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }, scrimStyle]}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.fill} />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        // The keyboard covers the bottom safe area, which the panel already pads.
        keyboardVerticalOffset={-insets.bottom}
        pointerEvents="box-none"
        style={styles.container}
      >
        <Animated.View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={[
            styles.panel,
            {
              backgroundColor: colors.surface,
              marginTop: insets.top + SPACING.xxl,
              paddingBottom: insets.bottom + SPACING.lg,
            },
            panelStyle,
          ]}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false}>
              <View style={[styles.handle, { backgroundColor: colors.outline }]} />
              <View style={styles.header}>
                <AppText
                  ref={titleRef}
                  role="heading"
                  variant="title"
                  numberOfLines={4}
                  maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
                  style={styles.fill}
                >
                  {title}
                </AppText>
                <IconButton icon="x" label={t("common.close")} onPress={onClose} />
              </View>
            </View>
          </GestureDetector>
          <IsOnSurfaceContext value>
            <ScrollView
              ref={scrollViewRef}
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={false}
            >
              <View ref={contentRef} style={styles.content}>
                {description !== undefined && (
                  <AppText variant="bodySmall" color="onSurfaceVariant" style={styles.description}>
                    {description}
                  </AppText>
                )}
                {children}
              </View>
            </ScrollView>
            {footer !== undefined && <View style={[styles.content, styles.footer]}>{footer}</View>}
          </IsOnSurfaceContext>
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}

/**
 * A bottom sheet that is open while mounted. It is drawn in the root view rather than in a native
 * modal, so sheets stack on iOS and the app lock covers them.
 *
 * The portal imposes two constraints on `children`: they see only root-level contexts, and they
 * receive props one commit late, so a controlled text input must keep its state inside the sheet.
 */
export function Sheet(sheetProps: SheetProps): ReactNode {
  const portalKey = useId();
  const isFocused = useIsFocused();
  useEffect(() => {
    Keyboard.dismiss();
  }, []);
  // A reminder tap or a toast action can push another screen while the sheet is open.
  if (!isFocused) {
    return null;
  }
  return (
    <Portal>
      <SheetLayer key={portalKey} {...sheetProps} />
    </Portal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  container: { flex: 1, justifyContent: "flex-end", overflow: "hidden" },
  panel: { flexShrink: 1, borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  handle: { alignSelf: "center", width: 40, height: 4, marginTop: 10, borderRadius: RADII.pill },
  header: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xs,
  },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  description: { marginBottom: SPACING.xs },
  footer: { paddingTop: SPACING.md },
});
