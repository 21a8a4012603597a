import { create } from 'zustand';

import { getErrorMessage } from './errorMessage';
import type { Tone } from './theme';

export interface Toast {
  message: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
  /** Shows a spinner, and has no timeout. */
  isProgress?: boolean;
}

const PROGRESS_DELAY_MS = 500;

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

/** Shows `message` while `request` is pending, unless it settles too soon to be noticed. */
export async function showProgressToast<Result>(
  message: string,
  request: Promise<Result>,
): Promise<Result> {
  const toast = { message, isProgress: true };
  const timeoutId = setTimeout(() => showToast(toast), PROGRESS_DELAY_MS);
  try {
    return await request;
  } finally {
    clearTimeout(timeoutId);
    if (useToastStore.getState().toast === toast) dismissToast();
  }
}
