import type { ReactElement } from 'react';

import { useCurrentUser } from '@/auth/currentUser';
import { AvailabilityCard } from '@/presence/AvailabilityCard';
import { PresenceAvatar } from '@/presence/PresenceAvatar';
import { PresenceText } from '@/presence/PresenceText';
import { Column, Row } from '@/ui/Flex';
import { useHasLargeText } from '@/ui/fontScale';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';

import type { Contact } from './contact';
import { ContactActionTiles } from './ContactActionTiles';
import { ContactDetails } from './ContactDetails';
import { useContactActions } from './useContactActions';

const SOURCE_LABELS: Record<Contact['source'], string | undefined> = {
  directory: undefined,
  personal: 'Personal contact',
  device: 'On this phone',
};

interface ContactSheetProps {
  /** The sheet is open while this is set. */
  contact: Contact | undefined;
  onClose: () => void;
}

export function ContactSheet({ contact, onClose }: ContactSheetProps): ReactElement | null {
  const { region } = useCurrentUser().company;
  const actions = useContactActions(onClose);
  const hasLargeText = useHasLargeText();
  if (!contact) return null;
  const { name, presenceUserId, source } = contact;
  return (
    <Sheet isOpen onClose={onClose} label={name}>
      <Row gap="lg">
        {!hasLargeText && <PresenceAvatar userId={presenceUserId} name={name} size={64} />}
        <Column flex gap="xxs">
          <Text role="heading" variant="title">
            {name}
          </Text>
          <PresenceText
            userId={presenceUserId}
            detail={SOURCE_LABELS[source]}
            showNote
            numberOfLines={4}
          />
        </Column>
      </Row>
      <ContactActionTiles contact={contact} actions={actions} />
      <AvailabilityCard userId={presenceUserId} />
      <ContactDetails contact={contact} region={region} actions={actions} />
    </Sheet>
  );
}
