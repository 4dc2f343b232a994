import { create } from "zustand";

import type { LocalDate, LocalTime } from "@/types/dates";
import type { IconName } from "@/types/icons";

interface ConfirmationOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface MenuAction {
  label: string;
  description?: string;
  icon: IconName;
  isDestructive?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

interface ActionMenuOptions {
  title: string;
  message?: string;
  actions: MenuAction[];
}

interface DatePickerOptions {
  title: string;
  value: LocalDate;
  minimumDate?: LocalDate;
  maximumDate?: LocalDate;
}

interface TimePickerOptions {
  title: string;
  value: LocalTime;
}

export type Dialog =
  | ({ type: "actionMenu" } & ActionMenuOptions)
  | ({ type: "confirmation"; resolve: (isConfirmed: boolean) => void } & ConfirmationOptions)
  | ({ type: "date"; resolve: (date: LocalDate | null) => void } & DatePickerOptions)
  | ({ type: "time"; resolve: (time: LocalTime | null) => void } & TimePickerOptions);

export const useDialogStore = create<{ dialog: Dialog | null }>(() => ({ dialog: null }));

function openDialog(dialog: Dialog): void {
  useDialogStore.setState({ dialog });
}

export function closeDialog(): void {
  useDialogStore.setState({ dialog: null });
}

/** Closes an open date or time picker as though the user had cancelled it. */
export function cancelPicker(): void {
  const { dialog } = useDialogStore.getState();
  if (dialog?.type === "date" || dialog?.type === "time") {
    closeDialog();
    dialog.resolve(null);
  }
}

/** Closes any open dialog as though the user had cancelled it. */
export function cancelDialog(): void {
  cancelPicker();
  const { dialog } = useDialogStore.getState();
  closeDialog();
  if (dialog?.type === "confirmation") {
    dialog.resolve(false);
  }
}

export function showActionMenu(options: ActionMenuOptions): void {
  openDialog({ type: "actionMenu", ...options });
}

export function requestConfirmation(options: ConfirmationOptions): Promise<boolean> {
  return new Promise((resolve) => openDialog({ type: "confirmation", resolve, ...options }));
}

/** Resolves with null when the user cancels. */
export function pickDate(options: DatePickerOptions): Promise<LocalDate | null> {
  return new Promise((resolve) => openDialog({ type: "date", resolve, ...options }));
}

/** Resolves with null when the user cancels. */
export function pickTime(options: TimePickerOptions): Promise<LocalTime | null> {
  return new Promise((resolve) => openDialog({ type: "time", resolve, ...options }));
}
