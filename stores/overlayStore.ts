import { create } from 'zustand';

export interface Toast {
  message: string;
  action?: { label: string; onPress(): void };
}

export interface DialogChoice<Value> {
  label: string;
  value: Value;
  variant?: 'primary' | 'outline' | 'danger' | 'subtle';
}

export interface DialogRequest<Value> {
  title: string;
  message?: string;
  choices: DialogChoice<Value>[];
}

export interface OpenDialog extends DialogRequest<unknown> {
  /** `choiceIndex` is undefined when the user dismisses the dialog. */
  close(choiceIndex?: number): void;
}

interface OverlayState {
  toast: Toast | null;
  dialog: OpenDialog | null;
  /** A sheet is a native modal, which covers the root view, so it hosts the overlays while open. */
  openSheetCount: number;
}

export const useOverlayStore = create<OverlayState>(() => ({
  toast: null,
  dialog: null,
  openSheetCount: 0,
}));

export function showToast(message: string, action?: Toast['action']): void {
  useOverlayStore.setState({ toast: { message, action } });
}

export function hideToast(): void {
  useOverlayStore.setState({ toast: null });
}

/** Resolves with the chosen value, or undefined when the dialog is dismissed. */
export function askChoice<Value>(request: DialogRequest<Value>): Promise<Value | undefined> {
  useOverlayStore.getState().dialog?.close();
  return new Promise((resolve) => {
    const close = (choiceIndex?: number) => {
      useOverlayStore.setState({ dialog: null });
      resolve(choiceIndex === undefined ? undefined : request.choices[choiceIndex].value);
    };
    useOverlayStore.setState({ dialog: { ...request, close } });
  });
}

/** For a message that takes longer to read than a toast lasts. Resolves when it is closed. */
export async function showMessage({
  title,
  message,
}: Omit<DialogRequest<null>, 'choices'>): Promise<void> {
  await askChoice({ title, message, choices: [{ label: 'OK', value: null }] });
}

interface ConfirmationRequest {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export async function askConfirmation(request: ConfirmationRequest): Promise<boolean> {
  const { title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive } = request;
  const isConfirmed = await askChoice({
    title,
    message,
    choices: [
      { label: confirmLabel, value: true, variant: isDestructive ? 'danger' : 'primary' },
      { label: cancelLabel, value: false, variant: 'subtle' },
    ],
  });
  return isConfirmed ?? false;
}
