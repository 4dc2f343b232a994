import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "./IconButton";
import { TextField } from "./TextField";

const MAX_SEARCH_LENGTH = 200;

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, value, onChangeText }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      label={label}
      isLabelHidden
      placeholder={label}
      icon="search"
      value={value}
      onChangeText={onChangeText}
      maxLength={MAX_SEARCH_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        value !== "" && (
          <IconButton icon="x" label={t("common.clearSearch")} onPress={() => onChangeText("")} />
        )
      }
    />
  );
}
