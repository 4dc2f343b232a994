import type { ReactElement } from "react";
import { useController, useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Card } from "@/components/Card";
import { Notice } from "@/components/Notice";
import { PasswordField } from "@/components/PasswordField";
import { SwitchRow } from "@/components/SwitchRow";
import type { TextFieldProps } from "@/components/TextField";
import { MIN_PASSWORD_LENGTH } from "@/constants/limits";
import type { ExchangeFormValues } from "@/lib/validation/backup";

interface FormPasswordFieldProps extends TextFieldProps {
  name: "encryption.password" | "encryption.confirmation";
}

function FormPasswordField({ name, ...fieldProps }: FormPasswordFieldProps): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController<ExchangeFormValues, typeof name>({
    name,
    rules: { deps: "encryption.confirmation" },
  });
  return (
    <PasswordField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error?.message}
      {...fieldProps}
    />
  );
}

export function EncryptionCard(): ReactElement {
  const { t } = useTranslation();
  const { control, setFocus } = useFormContext<ExchangeFormValues>();
  const {
    field: { value: isEnabled, onChange },
  } = useController({ control, name: "encryption.isEnabled" });
  return (
    <Card>
      <SwitchRow label={t("backup.password.switchLabel")} isOn={isEnabled} onChange={onChange} />
      {isEnabled ? (
        <>
          <Notice icon="key" message={t("backup.password.unrecoverable")} />
          <FormPasswordField
            name="encryption.password"
            label={t("backup.password.label")}
            placeholder={t("backup.password.hint", { count: MIN_PASSWORD_LENGTH })}
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => setFocus("encryption.confirmation")}
          />
          <FormPasswordField
            name="encryption.confirmation"
            label={t("backup.password.confirmationLabel")}
            returnKeyType="done"
          />
        </>
      ) : (
        <Notice icon="unlock" message={t("backup.password.unprotected")} />
      )}
    </Card>
  );
}
