import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useFormatter, useToday } from "@/contexts/LocaleContext";
import { toEpochDay, toLocalDate } from "@/lib/dates/localDate";
import { useSettingsStore } from "@/stores/settingsStore";

import { MenuGroup, MenuRow } from "./MenuRow";

const MAX_RELATIVE_DAY_COUNT = 30;

function useLastBackupLabel(): string {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormatter();
  const today = useToday();
  const lastBackupAt = useSettingsStore((settings) => settings.lastBackupAt);
  if (lastBackupAt === null) {
    return t("settings.neverBackedUp");
  }
  const backupDate = toLocalDate(lastBackupAt);
  const dayCount = toEpochDay(today) - toEpochDay(backupDate);
  return dayCount > 1 && dayCount <= MAX_RELATIVE_DAY_COUNT
    ? t("settings.daysAgo", { dayCount })
    : formatRelativeDate(backupDate);
}

export function SettingsMenu(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const region = useSettingsStore((settings) => settings.region);
  const isLockOn = useSettingsStore((settings) => settings.appLockOn);
  const lastBackupLabel = useLastBackupLabel();
  return (
    <MenuGroup>
      <MenuRow
        icon="globe"
        label={t("settings.menu.region")}
        value={t(`settings.region.names.${region}`)}
        onPress={() => navigation.navigate("Region")}
      />
      <MenuRow
        icon="grid"
        label={t("settings.menu.categories")}
        onPress={() => navigation.navigate("Categories")}
      />
      <MenuRow
        icon="lock"
        label={t("settings.menu.appLock")}
        value={t(isLockOn ? "settings.on" : "settings.off")}
        onPress={() => navigation.navigate("AppLock")}
      />
      <MenuRow
        icon="archive"
        label={t("settings.menu.backup")}
        value={lastBackupLabel}
        onPress={() => navigation.navigate("Backup")}
      />
      <MenuRow
        icon="rotate-ccw"
        label={t("settings.menu.restore")}
        onPress={() => navigation.navigate("Restore")}
      />
      <MenuRow
        icon="download"
        label={t("settings.menu.import")}
        onPress={() => navigation.navigate("CsvImport")}
      />
      <MenuRow
        icon="share"
        label={t("settings.menu.export")}
        onPress={() => navigation.navigate("Export")}
      />
      <MenuRow
        icon="help-circle"
        label={t("settings.menu.help")}
        onPress={() => navigation.navigate("Help")}
      />
    </MenuGroup>
  );
}
