import { Contact, getPermissionsAsync } from 'expo-contacts';

import { createContacts } from './contacts';

jest.mock('expo-contacts', () => ({
  Contact: { getAllDetails: jest.fn() },
  ContactField: {},
  getPermissionsAsync: jest.fn(),
}));

test.each([
  [{ granted: true, accessPrivileges: 'limited' }, 'limited'],
  [{ granted: true, accessPrivileges: 'all' }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('permission response %j is %s', async (response, expectedPermission) => {
  (getPermissionsAsync as jest.Mock).mockResolvedValue(response);

  expect(await createContacts().getPermission()).toBe(expectedPermission);
});

test('records get readable labels and tolerate missing fields', async () => {
  const phones = [
    { label: 'workMobile', number: '1' },
    { label: null, number: '2' },
    { label: 'home' },
  ];
  (Contact.getAllDetails as jest.Mock).mockResolvedValue([
    { id: '7', fullName: null, company: 'Bay Dental', phones, emails: null },
  ]);

  expect(await createContacts().listContacts()).toEqual([
    {
      id: '7',
      name: 'Bay Dental',
      phones: [
        { label: 'Work mobile', number: '1' },
        { label: 'Phone', number: '2' },
      ],
      email: null,
    },
  ]);
});
