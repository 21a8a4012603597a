import type { ErrorBoundaryProps } from 'expo-router';

import { ErrorState } from '@/ui/ErrorState';
import { Screen } from '@/ui/Screen';

/** Replaces the screens after a render error. A live call continues, since it runs outside React. */
export function CrashScreen({ retry }: ErrorBoundaryProps) {
  return (
    <Screen>
      <ErrorState
        title="Something went wrong"
        message="If you’re on a call, it’s still connected."
        onRetry={retry}
      />
    </Screen>
  );
}
