import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useRegionConventions } from "@/contexts/LocaleContext";
import { useAdapters } from "@/contexts/ServicesContext";
import { useTheme } from "@/contexts/ThemeContext";
import { REFERENCE_SUNDAY, toDeviceDate, toLocalDate, toLocalTime } from "@/lib/dates/localDate";
import { closeDialog, type Dialog, useDialogStore } from "@/stores/dialogStore";

import { Button } from "./Button";
import { ListRow } from "./ListRow";
import { Sheet } from "./Sheet";

interface DialogProps<Type extends Dialog["type"]> {
  dialog: Extract<Dialog, { type: Type }>;
}

function ActionMenuSheet({ dialog }: DialogProps<"actionMenu">): ReactElement {
  return (
    <Sheet title={dialog.title} description={dialog.message} onClose={closeDialog}>
      {dialog.actions.map((action, index) => (
        <ListRow
          key={index}
          title={action.label}
          subtitle={action.description}
          icon={action.icon}
          isDestructive={action.isDestructive}
          disabled={action.isDisabled}
          onPress={() => {
            closeDialog();
            action.onPress();
          }}
        />
      ))}
    </Sheet>
  );
}

function ConfirmationSheet({ dialog }: DialogProps<"confirmation">): ReactElement {
  const { t } = useTranslation();

  function resolveDialog(isConfirmed: boolean): void {
    closeDialog();
    dialog.resolve(isConfirmed);
  }

  return (
    <Sheet
      title={dialog.title}
      description={dialog.message}
      onClose={() => resolveDialog(false)}
      footer={
        <>
          <Button
            label={dialog.confirmLabel}
            variant={dialog.isDestructive ? "destructive" : "primary"}
            onPress={() => resolveDialog(true)}
          />
          <Button
            label={dialog.cancelLabel ?? t("common.cancel")}
            variant="tonal"
            onPress={() => resolveDialog(false)}
          />
        </>
      }
    />
  );
}

function PickerDialog({ dialog }: DialogProps<"date" | "time">): ReactElement {
  const { t } = useTranslation();
  const { isDark } = useTheme();
  const { is24Hour, firstWeekday } = useRegionConventions();
  const { DateTimePicker } = useAdapters().views;

  function resolveDialog(value: string | null): void {
    closeDialog();
    dialog.resolve(value);
  }

  const sharedProps = {
    mode: dialog.type,
    title: dialog.title,
    confirmLabel: t("common.done"),
    cancelLabel: t("common.cancel"),
    is24Hour,
    firstWeekday,
    isDark,
    onCancel: () => resolveDialog(null),
  };

  return dialog.type === "time" ? (
    <DateTimePicker
      {...sharedProps}
      value={toDeviceDate(REFERENCE_SUNDAY, dialog.value)}
      onConfirm={(value) => resolveDialog(toLocalTime(value))}
    />
  ) : (
    <DateTimePicker
      {...sharedProps}
      value={toDeviceDate(dialog.value)}
      minimumDate={dialog.minimumDate ? toDeviceDate(dialog.minimumDate) : undefined}
      maximumDate={dialog.maximumDate ? toDeviceDate(dialog.maximumDate) : undefined}
      onConfirm={(value) => resolveDialog(toLocalDate(value))}
    />
  );
}

/** Renders the dialog that `dialogStore` holds. */
export function DialogHost(): ReactNode {
  const dialog = useDialogStore((state) => state.dialog);
  switch (dialog?.type) {
    case undefined:
      return null;
    case "actionMenu":
      return <ActionMenuSheet dialog={dialog} />;
    case "confirmation":
      return <ConfirmationSheet dialog={dialog} />;
    case "date":
    case "time":
      return <PickerDialog key={dialog.type} dialog={dialog} />;
  }
}
