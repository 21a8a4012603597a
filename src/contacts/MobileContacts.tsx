import { useQuery } from '@tanstack/react-query';
import { AddressBookIcon } from 'phosphor-react-native/src/icons/AddressBook';
import { GearSixIcon } from 'phosphor-react-native/src/icons/GearSix';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { memo, type ReactElement } from 'react';

import { getAdapters } from '@/device/adapters';
import { Banner } from '@/ui/Banner';
import { EmptyState } from '@/ui/EmptyState';
import { QueryState } from '@/ui/QueryState';

import { ContactList } from './ContactList';
import {
  addressBookQuery,
  canReadContacts,
  updateAddressBook,
  useDeviceContacts,
} from './deviceContacts';

export function openNewDeviceContact(): void {
  void updateAddressBook((adapter) => adapter.presentCreateForm());
}

const REQUEST_ACTION = {
  label: 'Continue',
  onPress: () => void updateAddressBook((adapter) => adapter.requestPermission()),
};

const SETTINGS_ACTION = {
  label: 'Settings',
  icon: GearSixIcon,
  onPress: () => void getAdapters().openSettings(),
};

export const MobileContacts = memo(function MobileContacts({
  query,
}: {
  query: string;
}): ReactElement {
  const addressBook = useQuery(addressBookQuery);
  const contacts = useDeviceContacts() ?? [];
  const permission = addressBook.data?.permission;
  if (permission && !canReadContacts(permission)) {
    return (
      <EmptyState
        icon={AddressBookIcon}
        title="Allow contacts access"
        message="Call and text people in your phone’s contacts from your business number."
        action={permission === 'denied' ? SETTINGS_ACTION : REQUEST_ACTION}
      />
    );
  }
  return (
    <QueryState
      query={addressBook}
      isEmpty={contacts.length === 0}
      empty={
        <EmptyState
          icon={AddressBookIcon}
          title="No contacts to show"
          message="People you save in this phone’s contacts show up here."
          action={{
            label: 'New contact',
            icon: PlusIcon,
            iconWeight: 'bold',
            onPress: openNewDeviceContact,
          }}
        />
      }
    >
      <ContactList contacts={contacts} query={query} />
    </QueryState>
  );
});

export function LimitedAccessBanner(): ReactElement {
  return (
    <Banner
      icon={AddressBookIcon}
      tone="accent"
      title="Limited access"
      message="Only the contacts you chose are shown."
      action={{
        label: 'Add more',
        onPress: () => void updateAddressBook((adapter) => adapter.presentAccessPicker()),
      }}
    />
  );
}
