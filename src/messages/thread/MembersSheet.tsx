import { PhoneIcon } from 'phosphor-react-native/src/icons/Phone';
import type { ReactElement } from 'react';

import { useCurrentUser } from '@/auth/currentUser';
import { startCall } from '@/calls/actions/startCall';
import { useCoworker } from '@/contacts/useCoworker';
import { PresenceAvatar } from '@/presence/PresenceAvatar';
import { PresenceText } from '@/presence/PresenceText';
import { IconButton } from '@/ui/IconButton';
import { ListRow } from '@/ui/ListRow';
import { Sheet } from '@/ui/Sheet';

import type { Thread } from '../types';

interface MembersSheetProps {
  thread: Thread;
  isOpen: boolean;
  onClose: () => void;
}

function MemberRow({ id, name, onCall }: { id: string; name: string; onCall: () => void }) {
  const isSelf = useCurrentUser().id === id;
  const extension = useCoworker(isSelf ? null : id)?.extension;
  return (
    <ListRow
      title={isSelf ? `${name} (you)` : name}
      subtitle={<PresenceText userId={id} detail={extension ? `Ext. ${extension}` : undefined} />}
      leading={<PresenceAvatar userId={id} name={name} />}
      trailing={
        extension && (
          <IconButton
            icon={PhoneIcon}
            label={`Call ${name}`}
            onPress={() => {
              onCall();
              void startCall(extension);
            }}
          />
        )
      }
    />
  );
}

export function MembersSheet({ thread, ...sheetProps }: MembersSheetProps): ReactElement {
  const members = thread.memberIds
    .map((id, index) => ({ id, name: thread.memberNames[index] ?? '' }))
    .sort((first, second) => first.name.localeCompare(second.name));
  return (
    <Sheet {...sheetProps} title="Members" padded={false}>
      {members.map((member) => (
        <MemberRow key={member.id} {...member} onCall={sheetProps.onClose} />
      ))}
    </Sheet>
  );
}
