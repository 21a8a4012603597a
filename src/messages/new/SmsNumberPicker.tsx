import { ChatTextIcon } from 'phosphor-react-native/src/icons/ChatText';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useCurrentUser } from '@/auth/currentUser';
import { NoMatches } from '@/contacts/NoMatches';
import { formatPhoneNumber } from '@/format/phoneNumber';
import { Chip } from '@/ui/Chip';
import { Column } from '@/ui/Flex';
import { List } from '@/ui/List';
import { ListHeader } from '@/ui/ListHeader';
import { SearchField } from '@/ui/SearchField';
import { SelectRow } from '@/ui/SelectRow';
import { spacing } from '@/ui/theme';

import { useDebouncedValue } from '../useDebouncedValue';
import { type BusinessNumber, filterNumbers } from './smsNumbers';

interface SmsNumberPickerProps {
  numbers: BusinessNumber[];
  selectedNumber: string;
  onSelect: (e164: string) => void;
}

export function SmsNumberPicker(props: SmsNumberPickerProps): ReactElement {
  const { numbers, selectedNumber, onSelect } = props;
  const { region } = useCurrentUser().company;
  const [query, setQuery] = useState('');
  const matches = filterNumbers(numbers, useDebouncedValue(query));
  const unit = matches.length === 1 ? 'business number' : 'business numbers';
  return (
    <>
      <Column style={styles.search}>
        <SearchField value={query} onChangeText={setQuery} placeholder="Search name or number" />
      </Column>
      <ListHeader title="Send from" detail={`${matches.length} ${unit}`} />
      {matches.length === 0 ? (
        <NoMatches message="Try another name or number." />
      ) : (
        <List
          data={matches}
          extraData={selectedNumber}
          keyExtractor={({ e164 }) => e164}
          renderItem={({ item }) => (
            <SelectRow
              title={item.label}
              subtitle={formatPhoneNumber(item.e164, region)}
              titleAccessory={item.isPrimary && <Chip label="Primary" />}
              icon={ChatTextIcon}
              selected={item.e164 === selectedNumber}
              onPress={() => onSelect(item.e164)}
            />
          )}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
});
