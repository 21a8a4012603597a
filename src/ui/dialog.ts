import { create } from 'zustand';

export interface ConfirmOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

interface DialogRequest extends ConfirmOptions {
  resolve: (isConfirmed: boolean) => void;
}

export const useDialogStore = create<{ request: DialogRequest | null }>(() => ({ request: null }));

/** Resolves to true if the user confirms. A dialog that is already open is cancelled. */
export function confirmAction(options: ConfirmOptions): Promise<boolean> {
  resolveDialog(false);
  return new Promise((resolve) => useDialogStore.setState({ request: { ...options, resolve } }));
}

export function resolveDialog(isConfirmed: boolean): void {
  useDialogStore.getState().request?.resolve(isConfirmed);
  useDialogStore.setState({ request: null });
}
