import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import type { ReactElement } from 'react';

import { EmptyState } from '@/ui/EmptyState';

export function NoMatches({ message }: { message: string }): ReactElement {
  return <EmptyState icon={MagnifyingGlassIcon} title="No matches" message={message} />;
}
