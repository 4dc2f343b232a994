import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "@/components/Card";
import { SegmentedPicker } from "@/components/SegmentedPicker";
import { useUpdateSettings } from "@/hooks/useUpdateSettings";
import { useSettingsStore } from "@/stores/settingsStore";
import type { ThemePreference } from "@/types/settings";

const THEME_PREFERENCES: ThemePreference[] = ["system", "light", "dark"];

export function AppearanceCard(): ReactElement {
  const { t } = useTranslation();
  const updateSettings = useUpdateSettings();
  const preference = useSettingsStore((settings) => settings.theme);
  return (
    <Card icon="moon" title={t("settings.appearance")}>
      <SegmentedPicker
        label={t("settings.appearance")}
        segments={THEME_PREFERENCES.map((value) => ({
          value,
          label: t(`settings.themes.${value}`),
        }))}
        value={preference}
        onSelect={(theme) => updateSettings({ theme })}
      />
    </Card>
  );
}
