import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import type { ReactElement } from 'react';

import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title?: string;
  message?: string;
  onRetry: () => void;
}

export function ErrorState({
  title = "Couldn't load this",
  message = 'Check your connection and try again.',
  onRetry,
}: ErrorStateProps): ReactElement {
  return (
    <EmptyState
      icon={WarningCircleIcon}
      title={title}
      message={message}
      action={{ label: 'Retry', onPress: () => onRetry() }}
    />
  );
}
