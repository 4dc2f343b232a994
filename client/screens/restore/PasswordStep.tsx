import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { FormContent } from "@/components/FormContent";
import { MessageView } from "@/components/MessageView";
import { PasswordField } from "@/components/PasswordField";

interface PasswordStepProps {
  password: string;
  isRejected: boolean;
  onChange: (password: string) => void;
  onSubmit: () => void;
  onPickFile: () => void;
}

export function PasswordStep({
  password,
  isRejected,
  onChange,
  onSubmit,
  onPickFile,
}: PasswordStepProps): ReactElement {
  const { t } = useTranslation();
  const isEmpty = password === "";
  return (
    <FormContent
      footer={
        <Button
          icon="unlock"
          label={t("restore.password.submit")}
          disabled={isEmpty}
          onPress={onSubmit}
        />
      }
    >
      <MessageView
        isInline
        icon="lock"
        title={t("restore.password.title")}
        message={t("restore.password.message")}
      />
      <PasswordField
        autoFocus
        label={t("backup.password.label")}
        value={password}
        error={isRejected ? t("restore.password.rejected") : undefined}
        returnKeyType="go"
        onChangeText={onChange}
        onSubmitEditing={isEmpty ? undefined : onSubmit}
      />
      <Button variant="text" label={t("restore.chooseAnotherFile")} onPress={onPickFile} />
    </FormContent>
  );
}
