import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { SegmentedPicker } from "@/components/SegmentedPicker";
import { Touchable } from "@/components/Touchable";
import { SIZES, SPACING } from "@/constants/theme";
import type { DailyLogChanges } from "@/types/repositories/dailyLogs";

import { SavedIndicator } from "./SavedIndicator";
import type { DailyLogValues } from "./useDailyLogAutosave";

const INTAKE_LEVELS = ["none", "some", "high"] as const;
const SLEEP_QUALITIES = ["poor", "ok", "good"] as const;

type KnownLevel = (typeof INTAKE_LEVELS)[number] | (typeof SLEEP_QUALITIES)[number];

interface LevelFieldProps<Level> {
  label: string;
  levels: readonly Level[];
  value: Level | "unknown";
  onChange: (value: Level | "unknown") => void;
}

function LevelField<Level extends KnownLevel>({
  label,
  levels,
  value,
  onChange,
}: LevelFieldProps<Level>): ReactElement {
  const { t } = useTranslation();
  const getLevelLabel = (level: KnownLevel): string => t(`dailyLog.levels.${level}`);
  return (
    <View>
      <View style={styles.labelRow}>
        <AppText variant="label" style={styles.label}>
          {label}
        </AppText>
        {value !== "unknown" && (
          <Touchable
            aria-label={t("common.clearField", { label })}
            feedback="dim"
            onPress={() => onChange("unknown")}
            style={styles.clearButton}
          >
            <AppText variant="bodySmall" weight="medium" color="primary" style={styles.label}>
              {t("common.clear")}
            </AppText>
          </Touchable>
        )}
      </View>
      <SegmentedPicker
        label={label}
        segments={levels.map((level) => ({ value: level, label: getLevelLabel(level) }))}
        value={value === "unknown" ? null : value}
        onSelect={(level) => onChange(level === value ? "unknown" : level)}
      />
    </View>
  );
}

interface FactorsCardProps {
  values: DailyLogValues;
  isSaved: boolean;
  onChange: (changes: DailyLogChanges) => void;
}

export function FactorsCard({ values, isSaved, onChange }: FactorsCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card
      icon="coffee"
      title={t("dailyLog.factors.title")}
      trailing={isSaved && <SavedIndicator />}
      style={styles.card}
    >
      <LevelField
        label={t("dailyLog.factors.gluten")}
        levels={INTAKE_LEVELS}
        value={values.gluten}
        onChange={(gluten) => onChange({ gluten })}
      />
      <LevelField
        label={t("dailyLog.factors.casein")}
        levels={INTAKE_LEVELS}
        value={values.casein}
        onChange={(casein) => onChange({ casein })}
      />
      <LevelField
        label={t("dailyLog.factors.sleep")}
        levels={SLEEP_QUALITIES}
        value={values.sleep}
        onChange={(sleep) => onChange({ sleep })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0 },
  // minHeight fits the clear button, so the segments do not move when it appears.
  labelRow: {
    minHeight: SIZES.touchTarget,
    flexDirection: "row",
    alignItems: "flex-end",
    justifyContent: "space-between",
  },
  label: { paddingBottom: 6 },
  clearButton: {
    minHeight: SIZES.touchTarget,
    justifyContent: "flex-end",
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xs,
  },
});
