import "./systemDialog.css";

import { type ReactElement, type ReactNode, useEffect, useRef } from "react";
import { createPortal } from "react-dom";

import { createThemeVariables } from "./createThemeVariables";

interface SystemDialogProps {
  title: string;
  confirmLabel: string;
  cancelLabel: string;
  isDark: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  children: ReactNode;
}

/** A modal dialog that a phone's operating system would present. Visible while mounted. */
export function SystemDialog({
  title,
  confirmLabel,
  cancelLabel,
  isDark,
  onConfirm,
  onCancel,
  children,
}: SystemDialogProps): ReactElement {
  const dialogRef = useRef<HTMLDialogElement>(null);
  useEffect(() => dialogRef.current?.showModal(), []);

  return createPortal(
    <dialog
      ref={dialogRef}
      className="system-dialog"
      style={createThemeVariables(isDark)}
      aria-label={title}
      onCancel={onCancel}
      // React events bubble through a portal, and would press an enclosing Pressable.
      onClick={(event) => event.stopPropagation()}
    >
      <form
        onSubmit={(event) => {
          event.preventDefault();
          onConfirm();
        }}
      >
        <h2>{title}</h2>
        {children}
        <div className="system-dialog-actions">
          <button type="button" onClick={onCancel}>
            {cancelLabel}
          </button>
          <button type="submit">{confirmLabel}</button>
        </div>
      </form>
    </dialog>,
    document.body,
  );
}
