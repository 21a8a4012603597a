import { ChatTextIcon } from 'phosphor-react-native/src/icons/ChatText';
import { EnvelopeSimpleIcon } from 'phosphor-react-native/src/icons/EnvelopeSimple';
import { HashIcon } from 'phosphor-react-native/src/icons/Hash';
import { PhoneIcon } from 'phosphor-react-native/src/icons/Phone';
import type { ReactElement } from 'react';

import { formatEmail } from '@/format/email';
import { IconButton } from '@/ui/IconButton';
import { MenuGroup } from '@/ui/MenuGroup';
import { MenuRow } from '@/ui/MenuRow';

import { type Contact, formatContactNumber, isE164 } from './contact';
import type { ContactActions } from './useContactActions';

const ROW_PROPS = { iconWeight: 'regular', chevron: false } as const;

interface ContactDetailsProps {
  contact: Contact;
  region: string;
  actions: ContactActions;
}

export function ContactDetails({
  contact,
  region,
  actions,
}: ContactDetailsProps): ReactElement | null {
  const { extension, numbers, email } = contact;
  if (!extension && !email && numbers.length === 0) return null;
  return (
    <MenuGroup>
      {extension && (
        <MenuRow
          {...ROW_PROPS}
          icon={HashIcon}
          overline="Extension"
          label={extension}
          onPress={() => actions.startCall(extension)}
        />
      )}
      {numbers.map((number, index) => (
        <MenuRow
          {...ROW_PROPS}
          key={index}
          icon={PhoneIcon}
          overline={number.label}
          label={formatContactNumber(number, region)}
          onPress={() => actions.startCall(number.e164)}
          trailing={
            numbers.length > 1 &&
            isE164(number.e164) && (
              <IconButton
                icon={ChatTextIcon}
                label={`Text ${formatContactNumber(number, region)}`}
                onPress={() => actions.openText(number.e164)}
              />
            )
          }
        />
      ))}
      {email && (
        <MenuRow
          {...ROW_PROPS}
          icon={EnvelopeSimpleIcon}
          overline="Email"
          label={formatEmail(email)}
          aria-label={`Email ${email}`}
          onPress={() => actions.openEmail(email)}
        />
      )}
    </MenuGroup>
  );
}
