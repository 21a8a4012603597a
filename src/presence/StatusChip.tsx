import { router } from 'expo-router';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useApiMutation } from '@/api/useApiMutation';
import { MenuGroup } from '@/ui/MenuGroup';
import { MenuRow } from '@/ui/MenuRow';
import { PillButton } from '@/ui/PillButton';
import { QueryState } from '@/ui/QueryState';
import { Sheet } from '@/ui/Sheet';
import { spacing } from '@/ui/theme';

import { PRESENCE_APPEARANCE } from './presenceAppearance';
import { saveStatus, type Status, useOwnPresence, useStatus } from './status';
import { StatusOptions } from './StatusOptions';

export function StatusChip(): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const { state } = useOwnPresence();
  // Quick changes reach the server in order.
  const mutation = useApiMutation({ mutationFn: saveStatus, scope: { id: 'status' } });
  const shownState = mutation.isPending && state !== 'onCall' ? mutation.variables.state : state;
  const { label, tone } = PRESENCE_APPEARANCE[shownState];

  function selectStatus(status: Status) {
    setIsOpen(false);
    mutation.mutate(status);
  }

  function openNote() {
    setIsOpen(false);
    router.push('/settings/status');
  }

  return (
    <>
      <PillButton
        label={label}
        dotTone={tone}
        aria-label={`My status: ${label}`}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title="My status"
        subtitle={
          state === 'onCall'
            ? 'Co-workers see “On a call” until you hang up.'
            : 'Co-workers see this. Calls ring either way.'
        }
        padded={false}
      >
        <StatusMenu onSelect={selectStatus} onEditNote={openNote} />
      </Sheet>
    </>
  );
}

interface StatusMenuProps {
  onSelect: (status: Status) => void;
  onEditNote: () => void;
}

function StatusMenu({ onSelect, onEditNote }: StatusMenuProps): ReactElement {
  return (
    <QueryState query={useStatus()}>
      {({ state, note }) => (
        <>
          <StatusOptions
            value={state}
            onChange={(newState) => onSelect({ state: newState, note })}
          />
          <View style={styles.note}>
            <MenuGroup>
              <MenuRow
                icon={PencilSimpleIcon}
                overline={note ? 'Note' : undefined}
                label={note ?? 'Add a note'}
                onPress={onEditNote}
              />
            </MenuGroup>
          </View>
        </>
      )}
    </QueryState>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: spacing.xl, paddingTop: spacing.md },
});
