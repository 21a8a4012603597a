import type { ContactsAdapter, ContactsPermission, DeviceContact } from '@/device/contacts';

import { storageKeys } from '../storageKeys';
import { createFakePermission } from './permission';

const LIMITED_CONTACT_COUNT = 3;

const SAMPLE_CONTACTS = [
  ['Adaeze Okafor', 'Mobile', '(510) 555-0181'],
  ['Bay Dental Care', 'Main', '415.555.0183'],
  ['Chloé Lefèvre', 'Mobile', '+33 6 39 98 01 84'],
  ['Eli Navarro', 'iPhone', '628-555-0185'],
  ['Hannah Kim', 'Home', '1 (415) 555-0186'],
  ['Jonas Weber', 'Work', '+1 503 555 0187'],
  ['Luis Ortega', 'Mobile', '4155550188'],
  ['Noor Rahman', 'Mobile', '(650) 555-0189'],
].map(([name = '', label = '', number = ''], index) =>
  createContact(`${index}`, name, label, number),
);

function createContact(id: string, name: string, label: string, number: string): DeviceContact {
  return { id, name, phones: [{ label, number }], email: null };
}

function readContacts(): DeviceContact[] {
  const json = localStorage.getItem(storageKeys.deviceContacts);
  return json ? JSON.parse(json) : SAMPLE_CONTACTS;
}

/** Browser prompts stand in for the system's contact form. */
function promptForContact(id: string): void {
  const contacts = readContacts();
  const contact = contacts.find((candidate) => candidate.id === id);
  const name = prompt('Name', contact?.name);
  const number = name && prompt('Phone number', contact?.phones[0]?.number);
  if (!name || !number) return;
  const otherContacts = contacts.filter((candidate) => candidate !== contact);
  const json = JSON.stringify([createContact(id, name, 'Mobile', number), ...otherContacts]);
  localStorage.setItem(storageKeys.deviceContacts, json);
}

/** An address book kept in localStorage. */
export function createFakeContacts(): ContactsAdapter {
  const permission = createFakePermission<ContactsPermission>('contacts', 'undetermined');
  let sharedContactCount = LIMITED_CONTACT_COUNT;
  return {
    ...permission,
    async listContacts() {
      const isLimited = (await permission.getPermission()) === 'limited';
      return readContacts().slice(0, isLimited ? sharedContactCount : undefined);
    },
    presentCreateForm: async () => promptForContact(`${Date.now()}`),
    presentEditForm: async (id) => promptForContact(id),
    presentAccessPicker: async () => void (sharedContactCount += LIMITED_CONTACT_COUNT),
  };
}
