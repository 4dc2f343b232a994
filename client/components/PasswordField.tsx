import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "./IconButton";
import { TextField, type TextFieldProps } from "./TextField";

export function PasswordField(props: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      autoCapitalize="none"
      autoCorrect={false}
      secureTextEntry={!isVisible}
      trailing={
        <IconButton
          icon={isVisible ? "eye-off" : "eye"}
          color="onSurfaceVariant"
          label={t(isVisible ? "backup.password.hide" : "backup.password.show")}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
