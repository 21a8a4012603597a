import { CalendarPlusIcon } from 'phosphor-react-native/src/icons/CalendarPlus';
import { ChatCircleIcon } from 'phosphor-react-native/src/icons/ChatCircle';
import { ChatTextIcon } from 'phosphor-react-native/src/icons/ChatText';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { PhoneIcon } from 'phosphor-react-native/src/icons/Phone';
import type { ReactElement } from 'react';

import { ActionTile } from '@/ui/ActionTile';
import { Row } from '@/ui/Flex';

import { type Contact, getCallNumber, getTextNumber } from './contact';
import type { ContactActions } from './useContactActions';

interface ContactActionTilesProps {
  contact: Contact;
  actions: ContactActions;
}

export function ContactActionTiles({ contact, actions }: ContactActionTilesProps): ReactElement {
  const userId = contact.presenceUserId;
  const callNumber = getCallNumber(contact);
  const textNumber = getTextNumber(contact);
  return (
    <Row gap="sm">
      {callNumber && (
        <ActionTile
          icon={PhoneIcon}
          label="Call"
          variant="solid"
          tone="success"
          onPress={() => actions.startCall(callNumber)}
        />
      )}
      {userId && (
        <ActionTile icon={ChatCircleIcon} label="Chat" onPress={() => actions.openChat(userId)} />
      )}
      {textNumber && (
        <ActionTile icon={ChatTextIcon} label="Text" onPress={() => actions.openText(textNumber)} />
      )}
      {userId ? (
        <ActionTile icon={CalendarPlusIcon} label="Meet" onPress={() => actions.openMeet(userId)} />
      ) : (
        <ActionTile
          icon={PencilSimpleIcon}
          label="Edit"
          onPress={() => actions.editContact(contact)}
        />
      )}
    </Row>
  );
}
