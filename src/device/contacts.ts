import {
  Contact,
  ContactField,
  type ContactsPermissionResponse,
  getPermissionsAsync,
  requestPermissionsAsync,
} from 'expo-contacts';

import { type PermissionAdapter, type PermissionStatus, toPermissionStatus } from './permission';

/** `limited` is iOS access to only the contacts that the user has selected. */
export type ContactsPermission = PermissionStatus | 'limited';

export interface DeviceContact {
  id: string;
  name: string;
  /** Numbers as the user typed them. */
  phones: { label: string; number: string }[];
  email: string | null;
}

export interface ContactsAdapter extends PermissionAdapter<ContactsPermission> {
  listContacts(): Promise<DeviceContact[]>;
  /** Each `present` method shows a system screen and resolves when it closes. */
  presentCreateForm(): Promise<void>;
  presentEditForm(id: string): Promise<void>;
  presentAccessPicker(): Promise<void>;
}

const FIELDS = [
  ContactField.FULL_NAME,
  ContactField.COMPANY,
  ContactField.PHONES,
  ContactField.EMAILS,
] as const;

function toContactsPermission(response: ContactsPermissionResponse): ContactsPermission {
  return response.accessPrivileges === 'limited' ? 'limited' : toPermissionStatus(response);
}

/** Standard labels arrive as identifiers, such as `mobile` and `faxWork`. */
function formatLabel(label: string): string {
  if (!/^[a-z][A-Za-z]*$/.test(label) || label === 'iPhone') return label;
  const words = label.replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`);
  return words.charAt(0).toUpperCase() + words.slice(1);
}

async function listContacts(): Promise<DeviceContact[]> {
  const records = await Contact.getAllDetails(FIELDS);
  // Android's record declares both lists nullable, although the TypeScript type does not.
  return records.map(({ id, fullName, company, phones, emails }) => ({
    id,
    name: fullName || company || '',
    phones: (phones ?? []).flatMap(({ label, number }) =>
      number ? [{ label: formatLabel(label || 'Phone'), number }] : [],
    ),
    email: emails?.[0]?.address ?? null,
  }));
}

export function createContacts(): ContactsAdapter {
  return {
    getPermission: async () => toContactsPermission(await getPermissionsAsync()),
    requestPermission: async () => toContactsPermission(await requestPermissionsAsync()),
    listContacts,
    // The iOS module requires the record, although its TypeScript type is optional.
    presentCreateForm: async () => void (await Contact.presentCreateForm({})),
    presentEditForm: async (id) => void (await new Contact(id).editWithForm()),
    presentAccessPicker: async () => void (await Contact.presentAccessPicker()),
  };
}
