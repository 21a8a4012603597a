import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { PresenceAvatar } from '@/presence/PresenceAvatar';
import { PresenceText } from '@/presence/PresenceText';
import { ListRow } from '@/ui/ListRow';

import { ALPHABET_INDEX_WIDTH } from './AlphabetIndex';
import { type Contact, formatContactNumber } from './contact';

interface ContactRowProps {
  contact: Contact;
  region: string;
  onPress: (contact: Contact) => void;
}

function describeFirstNumber({ numbers: [number] }: Contact, region: string): string {
  return number ? `${number.label} · ${formatContactNumber(number, region)}` : 'No phone number';
}

export const ContactRow = memo(function ContactRow({
  contact,
  region,
  onPress,
}: ContactRowProps): ReactElement {
  const { name, extension, presenceUserId } = contact;
  return (
    <ListRow
      title={name}
      meta={extension ? `Ext. ${extension}` : undefined}
      leading={<PresenceAvatar userId={presenceUserId} name={name} />}
      subtitle={
        <PresenceText
          userId={presenceUserId}
          detail={presenceUserId ? undefined : describeFirstNumber(contact, region)}
          showNote
        />
      }
      onPress={() => onPress(contact)}
      style={styles.row}
    />
  );
});

const styles = StyleSheet.create({ row: { paddingRight: ALPHABET_INDEX_WIDTH } });
