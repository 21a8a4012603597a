import { router } from 'expo-router';
import { MusicNotesIcon } from 'phosphor-react-native/src/icons/MusicNotes';
import type { ReactElement } from 'react';

import { useCurrentUser } from '@/auth/currentUser';
import { MenuGroup } from '@/ui/MenuGroup';
import { MenuRow } from '@/ui/MenuRow';

export function AdminGroup(): ReactElement | null {
  if (useCurrentUser().role !== 'admin') return null;
  return (
    <MenuGroup title="Admin">
      <MenuRow
        icon={MusicNotesIcon}
        label="Company Audio"
        onPress={() => router.push('/company-audio')}
      />
    </MenuGroup>
  );
}
