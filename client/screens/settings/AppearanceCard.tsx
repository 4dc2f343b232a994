import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "@/components/Card";
import { SegmentedPicker } from "@/components/SegmentedPicker";
import { useUpdateSettings } from "@/hooks/useUpdateSettings";
import { useSettingsStore } from "@/stores/settingsStore";
import type { ThemeSetting } from "@/types/settings";

const THEME_SETTINGS: ThemeSetting[] = ["system", "light", "dark"];

export function AppearanceCard(): ReactElement {
  const { t } = useTranslation();
  const updateSettings = useUpdateSettings();
  const themeSetting = useSettingsStore((settings) => settings.theme);
  return (
    <Card icon="moon" title={t("settings.appearance")}>
      <SegmentedPicker
        label={t("settings.appearance")}
        segments={THEME_SETTINGS.map((value) => ({
          value,
          label: t(`settings.themes.${value}`),
        }))}
        value={themeSetting}
        onSelect={(theme) => updateSettings({ theme })}
      />
    </Card>
  );
}
