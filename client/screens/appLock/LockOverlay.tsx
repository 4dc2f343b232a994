import { type ReactElement, useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Button } from "@/components/Button";
import { MessageView } from "@/components/MessageView";
import { useAdapters } from "@/contexts/ServicesContext";
import { useTheme } from "@/contexts/ThemeContext";
import { useUpdateSettings } from "@/hooks/useUpdateSettings";
import { requestAuthentication, selectShouldPrompt, useAppLockStore } from "@/stores/appLockStore";
import { cancelPicker } from "@/stores/dialogStore";
import { showToast } from "@/stores/toastStore";

export function LockOverlay(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { authentication, backButton } = useAdapters();
  const insets = useSafeAreaInsets();
  const updateSettings = useUpdateSettings();
  const shouldPrompt = useAppLockStore(selectShouldPrompt);

  async function unlockApp(): Promise<void> {
    const result = await requestAuthentication(authentication, t("appLock.prompts.unlock"));
    if (result === "notEnrolled") {
      updateSettings({ appLockOn: false });
      showToast({ tone: "error", message: t("appLock.passcodeRemoved") });
    }
  }

  const openPrompt = useEffectEvent(unlockApp);
  useEffect(() => {
    if (shouldPrompt) {
      void openPrompt();
    }
  }, [shouldPrompt]);

  // The keyboard and the date picker are native windows, which this view cannot cover.
  useEffect(() => {
    Keyboard.dismiss();
    cancelPicker();
  }, []);

  // Android Back must not close the screens beneath the lock.
  useEffect(() => backButton.subscribeToPresses(() => undefined), [backButton]);

  return (
    <View
      style={[
        StyleSheet.absoluteFill,
        { backgroundColor: colors.background, paddingTop: insets.top },
      ]}
    >
      <MessageView
        icon="lock"
        title={t("appLock.lockedTitle")}
        message={t("appLock.lockedMessage")}
      >
        <Button icon="unlock" label={t("appLock.unlock")} onPress={unlockApp} />
      </MessageView>
    </View>
  );
}
