import { create } from "zustand";

export interface ToastAction {
  label: string;
  onPress: () => void;
}

export interface Toast {
  message: string;
  tone?: "success" | "error";
  actions?: ToastAction[];
  /** Disables the timeout. */
  isPersistent?: boolean;
  /** Called when the toast times out, is dismissed or is replaced, but not after an action. */
  onExpire?: () => void;
}

interface ToastState {
  toast: Toast | null;
  /** Height of the focused screen's bottom controls, which the toast must not cover. */
  bottomOffset: number;
}

export const useToastStore = create<ToastState>(() => ({ toast: null, bottomOffset: 0 }));

export function expireToast(): void {
  const { toast } = useToastStore.getState();
  useToastStore.setState({ toast: null });
  toast?.onExpire?.();
}

export function showToast(toast: Toast): void {
  expireToast();
  useToastStore.setState({ toast });
}

export function runToastAction(action: ToastAction): void {
  if (useToastStore.getState().toast?.actions?.includes(action)) {
    useToastStore.setState({ toast: null });
    action.onPress();
  }
}
