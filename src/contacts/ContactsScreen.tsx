import { useQuery } from '@tanstack/react-query';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { type ReactElement, useState } from 'react';

import { OfflineNotice } from '@/api/OfflineNotice';
import { Button } from '@/ui/Button';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { TabScreen } from '@/ui/TabScreen';

import { ContactSearch } from './ContactSearch';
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
  const { dataUpdatedAt } = useContacts();
  const permission = useQuery(addressBookQuery).data?.permission;
  const isOffice = segment === 'office';
  const hasAccess = isOffice || canReadContacts(permission);

  return (
    <TabScreen
      title="Contacts"
      action={
        hasAccess && (
          <Button
            label="New"
            aria-label="New contact"
            size="small"
            icon={PlusIcon}
            onPress={isOffice ? openNewContact : openNewDeviceContact}
          />
        )
      }
      header={
        <>
          <SegmentedControl
            label="Contacts"
            options={SEGMENTS}
            value={segment}
            onChange={setSegment}
          />
          {isOffice && <OfflineNotice subject="contacts" updatedAt={dataUpdatedAt} />}
          {!isOffice && permission === 'limited' && <LimitedAccessBanner />}
        </>
      }
    >
      <ContactSearch
        placeholder={isOffice ? 'Search name or extension' : 'Search name or number'}
        showsField={hasAccess}
        renderResults={(query) =>
          isOffice ? <OfficeContacts query={query} /> : <MobileContacts query={query} />
        }
      />
    </TabScreen>
  );
}
