import type { ComponentProps, ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useAdapters } from "@/contexts/ServicesContext";
import { useErrorToast } from "@/hooks/useErrorToast";
import type { PermissionKind } from "@/types/adapters/permissions";

import { Button } from "./Button";
import { Notice } from "./Notice";

interface PermissionNoticeProps {
  kind: PermissionKind;
  /** Compact buttons for alternatives that need no permission. */
  children?: ReactNode;
}

type OpenSettingsButtonProps = Pick<ComponentProps<typeof Button>, "isCompact" | "variant">;

export function OpenSettingsButton({
  isCompact,
  variant = "tonal",
}: OpenSettingsButtonProps): ReactElement {
  const { t } = useTranslation();
  const { permissions } = useAdapters();
  const showErrorToast = useErrorToast();
  return (
    <Button
      variant={variant}
      icon="settings"
      isCompact={isCompact}
      label={t("common.openSettings")}
      onPress={() => permissions.openSettings().catch(showErrorToast)}
    />
  );
}

/** Explains a denied permission and links to the system settings. */
export function PermissionNotice({ kind, children }: PermissionNoticeProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Notice
      icon="slash"
      title={t(`permissions.${kind}.title`)}
      message={t(`permissions.${kind}.message`)}
    >
      <OpenSettingsButton isCompact />
      {children}
    </Notice>
  );
}
