import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useAnnouncement } from "@/hooks/useAnnouncement";
import type { ValidationKey } from "@/lib/validation/common";

import { AppText } from "./AppText";
import { Icon } from "./Icon";

interface FieldErrorProps {
  /** Translated text, or the `validation.*` key that a zod schema reports. */
  message: string | undefined;
}

function isValidationKey(message: string | undefined): message is ValidationKey {
  return message?.startsWith("validation.") ?? false;
}

export function FieldError({ message }: FieldErrorProps): ReactNode {
  const { t } = useTranslation();
  const text = isValidationKey(message) ? t(message) : message;
  useAnnouncement(text);
  if (!text) {
    return null;
  }
  return (
    <View accessible role="alert" style={styles.row}>
      <Icon name="alert-circle" size={16} color="error" />
      <AppText variant="bodySmall" weight="medium" color="error">
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 6 },
});
