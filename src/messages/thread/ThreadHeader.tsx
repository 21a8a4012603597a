import { PhoneIcon } from 'phosphor-react-native/src/icons/Phone';
import { UsersIcon } from 'phosphor-react-native/src/icons/Users';
import { type ReactElement, useState } from 'react';

import { useCurrentUser } from '@/auth/currentUser';
import { useCoworker } from '@/contacts/useCoworker';
import { formatPhoneNumber } from '@/format/phoneNumber';
import { PresenceText } from '@/presence/PresenceText';
import { IconButton } from '@/ui/IconButton';
import { PageHeader } from '@/ui/PageHeader';

import { ThreadAvatar } from '../ThreadAvatar';
import type { ThreadIdentity } from '../threadIdentity';
import type { Thread } from '../types';
import { MembersSheet } from './MembersSheet';
import type { CallAction } from './useCallAction';

interface ThreadHeaderProps {
  thread: Thread;
  identity: ThreadIdentity;
  callAction?: CallAction;
}

function Subtitle({ thread, identity }: ThreadHeaderProps): ReactElement {
  const { region } = useCurrentUser().company;
  const extension = useCoworker(identity.coworkerId)?.extension;
  const details = [
    extension && `Ext. ${extension}`,
    identity.isGroup && `${thread.memberIds.length} members`,
    thread.lineLabel && `SMS · ${thread.lineLabel}`,
    identity.name && thread.toNumber && formatPhoneNumber(thread.toNumber, region),
  ];
  return <PresenceText userId={identity.coworkerId} detail={details.filter(Boolean).join(' · ')} />;
}

function MembersButton({ thread }: { thread: Thread }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon={UsersIcon} label="Members" onPress={() => setIsOpen(true)} />
      <MembersSheet thread={thread} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}

export function ThreadHeader(props: ThreadHeaderProps): ReactElement {
  const { thread, identity, callAction } = props;
  const callButton = callAction && <IconButton icon={PhoneIcon} {...callAction} />;
  return (
    <PageHeader
      title={identity.title}
      subtitle={<Subtitle {...props} />}
      leading={<ThreadAvatar identity={identity} />}
      action={identity.isGroup ? <MembersButton thread={thread} /> : callButton}
    />
  );
}
