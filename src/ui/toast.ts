import { create } from 'zustand';

import { getErrorMessage } from './errorMessage';
import type { Tone } from './theme';

export interface Toast {
  message: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

/** Shows `toast` in place of the current one. */
export function showToast(toast: Toast): void {
  useToastStore.setState({ toast });
}

export function showErrorToast(error: unknown, onRetry?: () => void): void {
  showToast({
    message: getErrorMessage(error),
    tone: 'danger',
    action: onRetry && { label: 'Retry', onPress: onRetry },
  });
}

export function dismissToast(): void {
  useToastStore.setState({ toast: null });
}
