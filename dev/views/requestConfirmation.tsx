import type { ReactElement } from "react";
import { createRoot } from "react-dom/client";
import { useColorScheme } from "react-native";

import { SystemDialog } from "./SystemDialog";

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
}

interface ConfirmationDialogProps extends Confirmation {
  onClose: (isConfirmed: boolean) => void;
}

function ConfirmationDialog({
  title,
  message,
  confirmLabel,
  onClose,
}: ConfirmationDialogProps): ReactElement {
  const isDark = useColorScheme() === "dark";
  return (
    <SystemDialog
      title={title}
      confirmLabel={confirmLabel}
      cancelLabel="Cancel"
      isDark={isDark}
      onConfirm={() => onClose(true)}
      onCancel={() => onClose(false)}
    >
      <p>{message}</p>
    </SystemDialog>
  );
}

/** Presents a system dialog outside the app's component tree. Resolves with false on Cancel. */
export function requestConfirmation(confirmation: Confirmation): Promise<boolean> {
  const root = createRoot(document.createElement("div"));
  return new Promise<boolean>((resolve) => {
    root.render(<ConfirmationDialog {...confirmation} onClose={resolve} />);
  }).finally(() => root.unmount());
}
