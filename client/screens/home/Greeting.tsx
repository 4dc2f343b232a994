import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/AppText";
import { useFormatter, useToday } from "@/contexts/LocaleContext";
import { useForegroundEffect } from "@/hooks/useForegroundEffect";

function getDayPeriod(): "morning" | "afternoon" | "evening" {
  const hour = new Date().getHours();
  if (hour < 4 || hour >= 18) {
    return "evening";
  }
  return hour < 12 ? "morning" : "afternoon";
}

export function Greeting(): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  const [dayPeriod, setDayPeriod] = useState(getDayPeriod);
  useForegroundEffect(() => setDayPeriod(getDayPeriod()));
  return (
    <View>
      <AppText role="heading" variant="headline">
        {t(`home.greetings.${dayPeriod}`)}
      </AppText>
      <AppText variant="bodySmall" color="onSurfaceVariant">
        {formatter.formatLongDate(today)}
      </AppText>
    </View>
  );
}
