import { DotsNineIcon } from 'phosphor-react-native/src/icons/DotsNine';
import { memo, type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCurrentUser } from '@/auth/currentUser';
import { PresenceAvatar } from '@/presence/PresenceAvatar';
import { PresenceText } from '@/presence/PresenceText';
import { IconCircle } from '@/ui/IconCircle';
import { List } from '@/ui/List';
import { ListRow } from '@/ui/ListRow';
import { QueryState } from '@/ui/QueryState';
import { SearchField } from '@/ui/SearchField';
import { SelectRow } from '@/ui/SelectRow';
import { spacing } from '@/ui/theme';

import { formatDialNumber } from './contact';
import { useDeviceContacts } from './deviceContacts';
import { NoMatches } from './NoMatches';
import { findPickerTargets, type PickerScope, type PickerTarget } from './pickerTargets';
import { useContacts } from './queries';

export type { PickerTarget };

interface ContactPickerProps {
  scope: PickerScope;
  onSelect: (target: PickerTarget) => void;
  /** Shows selection marks. The caller keeps the selection. */
  selectedKeys?: readonly string[];
  multiple?: boolean;
  /** Listed above the contacts. */
  pinnedTargets?: readonly PickerTarget[];
}

const SCOPE_TEXT: Record<PickerScope, { placeholder: string; hint: string }> = {
  coworkers: { placeholder: 'Search name or extension', hint: 'Try another name or extension.' },
  dialable: {
    placeholder: 'Name, extension or number',
    hint: 'Type an extension or a full number.',
  },
  textable: { placeholder: 'Search name or number', hint: 'Type a full number to text anyone.' },
  personal: { placeholder: 'Search name or number', hint: 'Try another name or number.' },
};

/** Fills a `Page` that has `scroll={false}`. */
export function ContactPicker(props: ContactPickerProps): ReactElement {
  const [query, setQuery] = useState('');
  const { placeholder } = SCOPE_TEXT[props.scope];
  return (
    <>
      <View style={styles.search}>
        <SearchField value={query} onChangeText={setQuery} placeholder={placeholder} />
      </View>
      <TargetList query={query} {...props} />
    </>
  );
}

const TargetList = memo(function TargetList({
  query,
  scope,
  pinnedTargets,
  ...rowProps
}: ContactPickerProps & { query: string }) {
  const { id: ownUserId, company } = useCurrentUser();
  const { region } = company;
  const officeQuery = useContacts();
  const deviceContacts = useDeviceContacts();
  const contacts = useMemo(
    () =>
      [...(officeQuery.data ?? []), ...(deviceContacts ?? [])].filter(({ id }) => id !== ownUserId),
    [officeQuery.data, deviceContacts, ownUserId],
  );
  const targets = useMemo(
    () => findPickerTargets(contacts, { query, scope, region, pinnedTargets }),
    [contacts, query, scope, region, pinnedTargets],
  );

  if (targets.length === 0) {
    return (
      <QueryState query={officeQuery}>
        <NoMatches message={SCOPE_TEXT[scope].hint} />
      </QueryState>
    );
  }
  return (
    <List
      data={targets}
      keyExtractor={({ key }) => key}
      renderItem={({ item }) => <TargetRow target={item} region={region} {...rowProps} />}
    />
  );
});

interface TargetRowProps extends Omit<ContactPickerProps, 'scope' | 'pinnedTargets'> {
  target: PickerTarget;
  region: string;
}

function TargetRow({ target, region, onSelect, selectedKeys, multiple }: TargetRowProps) {
  const { key, name, label, userId, icon } = target;
  const formattedNumber = formatDialNumber(target.number, region);
  const detail = label ? `${label} · ${formattedNumber}` : formattedNumber;
  const props = {
    title: name ?? formattedNumber,
    subtitle: name ? <PresenceText userId={userId} detail={detail} /> : 'Use this number',
    leading:
      name && !icon ? (
        <PresenceAvatar userId={userId} name={name} />
      ) : (
        <IconCircle icon={icon ?? DotsNineIcon} tone="accent" />
      ),
    onPress: () => onSelect(target),
  };
  if (!selectedKeys) return <ListRow {...props} />;
  return <SelectRow {...props} selected={selectedKeys.includes(key)} multiple={multiple} />;
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg, paddingBottom: spacing.sm },
});
