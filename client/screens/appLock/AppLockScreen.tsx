import { useQuery } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { FieldError } from "@/components/FieldError";
import { MessageView } from "@/components/MessageView";
import { Notice } from "@/components/Notice";
import { Screen } from "@/components/Screen";
import { ScrollContent } from "@/components/ScrollContent";
import { SwitchRow } from "@/components/SwitchRow";
import { useAdapters } from "@/contexts/ServicesContext";
import { useForegroundEffect } from "@/hooks/useForegroundEffect";
import { useUpdateSettings } from "@/hooks/useUpdateSettings";
import { requestAuthentication, useAppLockStore } from "@/stores/appLockStore";
import { useSettingsStore } from "@/stores/settingsStore";
import type { StackScreenProps } from "@/types/routes";

const FACTS = [
  { key: "switcher", icon: "eye-off" },
  { key: "work", icon: "edit-3" },
  { key: "passcode", icon: "key" },
] as const;

export function AppLockScreen({ navigation }: StackScreenProps<"AppLock">): ReactElement {
  const { t } = useTranslation();
  const { authentication } = useAdapters();
  const updateSettings = useUpdateSettings();
  const isLockOn = useSettingsStore((settings) => settings.appLockOn);
  const isPromptOpen = useAppLockStore((state) => state.isPromptOpen);
  const [hasFailed, setHasFailed] = useState(false);
  const { data: isEnrolled = true, refetch } = useQuery({
    queryKey: ["isEnrolled"],
    queryFn: () => authentication.isEnrolled(),
    staleTime: 0,
  });
  useForegroundEffect(() => void refetch());

  async function changeLock(shouldLock: boolean): Promise<void> {
    const promptMessage = t(shouldLock ? "appLock.prompts.turnOn" : "appLock.prompts.turnOff");
    const result = await requestAuthentication(authentication, promptMessage);
    setHasFailed(result === "failure");
    if (result !== "failure") {
      updateSettings({ appLockOn: shouldLock && result === "success" });
    }
  }

  return (
    <Screen title={t("appLock.title")}>
      <ScrollContent>
        <MessageView
          isInline
          icon={isLockOn ? "lock" : "unlock"}
          title={t("appLock.heading")}
          message={t("appLock.introduction")}
        />
        <Card>
          <SwitchRow
            label={t("appLock.switchLabel")}
            description={t("appLock.switchDescription")}
            isOn={isLockOn}
            disabled={isPromptOpen || (!isEnrolled && !isLockOn)}
            onChange={changeLock}
          />
          <FieldError message={hasFailed ? t("appLock.notConfirmed") : undefined} />
          {!isEnrolled && (
            <Notice
              icon="slash"
              title={t("appLock.notEnrolledTitle")}
              message={t("appLock.notEnrolledMessage")}
            />
          )}
        </Card>
        <Card icon="info" title={t("appLock.factsTitle")}>
          {FACTS.map(({ key, icon }) => (
            <Notice
              key={key}
              icon={icon}
              title={t(`appLock.facts.${key}.title`)}
              message={t(`appLock.facts.${key}.message`)}
            />
          ))}
        </Card>
        <Button
          variant="text"
          icon="shield"
          label={t("appLock.privacyLink")}
          onPress={() => navigation.navigate("HelpPage", { pageId: "privacy" })}
        />
      </ScrollContent>
    </Screen>
  );
}
