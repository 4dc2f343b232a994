import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "@/components/Screen";
import { ScrollContent } from "@/components/ScrollContent";

import { AppearanceCard } from "./AppearanceCard";
import { ReminderCard } from "./ReminderCard";
import { SettingsFooter } from "./SettingsFooter";
import { SettingsMenu } from "./SettingsMenu";

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t("settings.title")}>
      <ScrollContent>
        <ReminderCard />
        <AppearanceCard />
        <SettingsMenu />
        <SettingsFooter />
      </ScrollContent>
    </Screen>
  );
}
