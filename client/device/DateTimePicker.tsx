import { useEffect, useRef, useState, type ReactElement } from "react";
import { Platform } from "react-native";
import DateTimePickerModal from "react-native-modal-datetime-picker";

import { DARK_THEME, LIGHT_THEME } from "@/constants/theme";
import type { DateTimePickerProps } from "@/types/adapters/views";

// iOS confirms the initial date unchanged, even when it is outside the allowed range.
function clampDate(date: Date, minimumDate?: Date, maximumDate?: Date): Date {
  if (minimumDate && date < minimumDate) {
    return minimumDate;
  }
  return maximumDate && date > maximumDate ? maximumDate : date;
}

export function DateTimePicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  is24Hour,
  firstWeekday,
  isDark,
  title,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  // A changed date resets the selection in the open Android dialog.
  const [initialDate] = useState(() => clampDate(value, minimumDate, maximumDate));

  // The Android dialog keeps the callbacks of its first render.
  const callbacksRef = useRef({ onConfirm, onCancel });
  useEffect(() => {
    callbacksRef.current = { onConfirm, onCancel };
  }, [onConfirm, onCancel]);

  const { colors } = isDark ? DARK_THEME : LIGHT_THEME;
  // iOS has no is24Hour prop; the locale selects the clock format.
  const timeLocale = is24Hour ? "en_GB" : "en_US";
  const platformProps =
    Platform.OS === "ios"
      ? ({
          display: mode === "date" ? "inline" : "spinner",
          locale: mode === "time" ? timeLocale : undefined,
          accessibilityLabel: title,
          confirmTextIOS: confirmLabel,
          cancelTextIOS: cancelLabel,
          isDarkModeEnabled: isDark,
          themeVariant: isDark ? "dark" : "light",
          accentColor: colors.primary,
          buttonTextColorIOS: colors.primary,
        } as const)
      : {
          is24Hour,
          firstDayOfWeek: firstWeekday,
          positiveButton: { label: confirmLabel },
          negativeButton: { label: cancelLabel },
        };

  return (
    <DateTimePickerModal
      {...platformProps}
      isVisible
      mode={mode}
      date={initialDate}
      minimumDate={minimumDate}
      maximumDate={maximumDate}
      onConfirm={(date) => callbacksRef.current.onConfirm(date)}
      onCancel={() => callbacksRef.current.onCancel()}
    />
  );
}
