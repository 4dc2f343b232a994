import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { MAX_NOTE_LENGTH } from "@/constants/limits";
import { SPACING } from "@/constants/theme";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { truncateText } from "@/lib/text";

import { AppText } from "./AppText";
import { TextField, type TextFieldProps } from "./TextField";

interface NoteInputProps extends Omit<TextFieldProps, "value" | "maxLength" | "multiline"> {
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

/** Uncontrolled, because a controlled input sends the whole text back to the native view per key. */
export function NoteInput({
  defaultValue,
  onChangeText,
  style,
  ...textFieldProps
}: NoteInputProps): ReactElement {
  const [initialText] = useState(defaultValue);
  const [characterCount, setCharacterCount] = useState(initialText.length);
  const { shouldFillParent } = textFieldProps;

  function handleChangeText(text: string): void {
    const acceptedText = truncateText(text, MAX_NOTE_LENGTH);
    setCharacterCount(acceptedText.length);
    onChangeText(acceptedText);
  }

  return (
    <View style={[styles.container, shouldFillParent && styles.fill]}>
      <TextField
        {...textFieldProps}
        multiline
        maxLength={MAX_NOTE_LENGTH}
        defaultValue={initialText}
        onChangeText={handleChangeText}
        style={[!shouldFillParent && styles.boundedInput, style]}
      />
      <CharacterCounter characterCount={characterCount} />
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
