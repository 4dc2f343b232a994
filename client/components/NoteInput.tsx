import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { MAX_NOTE_LENGTH } from "@/constants/limits";
import { SPACING } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { truncateText } from "@/lib/text";

import { AppText } from "./AppText";
import { TextField, type TextFieldProps } from "./TextField";

export interface NoteInputProps extends Omit<TextFieldProps, "value" | "maxLength" | "multiline"> {
  /** Read once, on mount. Change the component's `key` to replace the text. */
  defaultValue: string;
  /** Receives at most `MAX_NOTE_LENGTH` code units, never ending inside a surrogate pair. */
  onChangeText: (text: string) => void;
}

function CharacterCounter({ characterCount }: { characterCount: number }): ReactElement {
  const { t } = useTranslation();
  const isAtLimit = characterCount >= MAX_NOTE_LENGTH;
  const color = isAtLimit ? "error" : "onSurfaceVariant";
  const limitMessage = isAtLimit ? t("notes.limitReached") : undefined;
  useAnnouncement(limitMessage);
  return (
    <View style={styles.counter}>
      <AppText variant="caption" color={color}>
        {limitMessage}
      </AppText>
      <AppText variant="caption" color={color} align="right" style={styles.count}>
        {t("notes.counter", { characterCount, maxLength: MAX_NOTE_LENGTH })}
      </AppText>
    </View>
  );
}

/**
 * The native input reverts to its `defaultValue` whenever its text colour or size changes. Returns
 * `text` as it was at the last such change.
 */
function useNativeDefaultValue(text: string): string {
  const { isDark } = useTheme();
  const { fontScale } = useWindowDimensions();
  const [snapshot, setSnapshot] = useState({ isDark, fontScale, text });
  if (snapshot.isDark !== isDark || snapshot.fontScale !== fontScale) {
    setSnapshot({ isDark, fontScale, text });
  }
  return snapshot.text;
}

/** Uncontrolled, because a controlled input sends the whole text back to the native view per key. */
export function NoteInput({
  defaultValue,
  onChangeText,
  style,
  ...textFieldProps
}: NoteInputProps): ReactElement {
  const [currentText, setCurrentText] = useState(defaultValue);
  const nativeDefaultValue = useNativeDefaultValue(currentText);
  const { shouldFillParent } = textFieldProps;

  function handleChangeText(text: string): void {
    const acceptedText = truncateText(text, MAX_NOTE_LENGTH);
    setCurrentText(acceptedText);
    onChangeText(acceptedText);
  }

  return (
    <View style={[styles.container, shouldFillParent && styles.fill]}>
      <TextField
        {...textFieldProps}
        multiline
        maxLength={MAX_NOTE_LENGTH}
        defaultValue={nativeDefaultValue}
        onChangeText={handleChangeText}
        style={[!shouldFillParent && styles.boundedInput, style]}
      />
      <CharacterCounter characterCount={currentText.length} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 6 },
  fill: { flex: 1 },
  boundedInput: { maxHeight: 240 },
  counter: {
    flexDirection: "row",
    justifyContent: "space-between",
    gap: SPACING.md,
    paddingHorizontal: SPACING.xs,
  },
  count: { fontVariant: ["tabular-nums"] },
});
