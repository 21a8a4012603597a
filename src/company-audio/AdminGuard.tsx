import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import type { PropsWithChildren, ReactNode } from 'react';

import { useCurrentUser } from '@/auth/currentUser';
import { EmptyState } from '@/ui/EmptyState';
import { Page } from '@/ui/Page';

/** Covers a link or a lost role. The server enforces the role on every request. */
export function AdminGuard({ children }: PropsWithChildren): ReactNode {
  if (useCurrentUser().role === 'admin') return children;
  return (
    <Page title="Company Audio" scroll={false}>
      <EmptyState
        icon={LockSimpleIcon}
        title="For admins only"
        message="Ask your administrator to change the company greeting or hold music."
      />
    </Page>
  );
}
