import { useQuery } from '@tanstack/react-query';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { type ReactElement, useDeferredValue, useMemo, useState } from 'react';

import { OfflineNotice } from '@/api/OfflineNotice';
import { Button } from '@/ui/Button';
import { SearchField } from '@/ui/SearchField';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { TabScreen } from '@/ui/TabScreen';

import { addressBookQuery, canReadContacts } from './deviceContacts';
import { LimitedAccessBanner, MobileContacts, openNewDeviceContact } from './MobileContacts';
import { OfficeContacts, openNewContact } from './OfficeContacts';
import { useContacts } from './queries';

type Segment = 'office' | 'mobile';

const SEGMENTS: { value: Segment; label: string }[] = [
  { value: 'office', label: 'Office' },
  { value: 'mobile', label: 'Mobile' },
];

export function ContactsScreen(): ReactElement {
  const [segment, setSegment] = useState<Segment>('office');
  const [query, setQuery] = useState('');
  // The typed character paints first, and a later keystroke interrupts the list's render.
  const listQuery = useDeferredValue(query);
  const { dataUpdatedAt } = useContacts();
  const permission = useQuery(addressBookQuery).data?.permission;
  const isOffice = segment === 'office';
  const hasAccess = isOffice || canReadContacts(permission);

  // These two are memoized, so that a keystroke renders only the search field and the list.
  const newButton = useMemo(
    () => (
      <Button
        label="New"
        aria-label="New contact"
        size="small"
        icon={PlusIcon}
        onPress={isOffice ? openNewContact : openNewDeviceContact}
      />
    ),
    [isOffice],
  );
  const segments = useMemo(
    () => (
      <SegmentedControl label="Contacts" options={SEGMENTS} value={segment} onChange={setSegment} />
    ),
    [segment],
  );

  return (
    <TabScreen
      title="Contacts"
      action={hasAccess && newButton}
      header={
        <>
          {segments}
          {isOffice && <OfflineNotice subject="contacts" updatedAt={dataUpdatedAt} />}
          {!isOffice && permission === 'limited' && <LimitedAccessBanner />}
          {hasAccess && (
            <SearchField
              value={query}
              onChangeText={setQuery}
              placeholder={isOffice ? 'Search name or extension' : 'Search name or number'}
            />
          )}
        </>
      }
    >
      {isOffice ? <OfficeContacts query={listQuery} /> : <MobileContacts query={listQuery} />}
    </TabScreen>
  );
}
