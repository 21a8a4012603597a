import { fireEvent, screen } from '@testing-library/react-native';

import { createContact, createCoworker, mockContacts } from '@/testing/contacts';
import { renderScreen } from '@/testing/render';
import { signInTestUser } from '@/testing/session';

import { ContactPicker } from './ContactPicker';
import { findPickerTargets } from './pickerTargets';

const contacts = [
  createCoworker('Daniel Reyes', '204', '+14155550124'),
  createContact('Elena Marsh', { Work: '+14155550142', Mobile: '+14155550143' }),
];

test.each([
  ['coworkers', '', ['204']],
  ['coworkers', '6285550173', []],
  ['dialable', '', ['204', '+14155550142', '+14155550143']],
  ['dialable', '204', ['204']],
  ['dialable', '20', ['204', '20']],
  ['dialable', '(628) 555-0173', ['+16285550173']],
  ['textable', 'dan', ['+14155550124']],
  ['textable', '999', []],
  ['personal', '', ['+14155550142']],
  ['personal', '6285550173', []],
] as const)('scope %s with query "%s" offers %j', (scope, query, expectedNumbers) => {
  const targets = findPickerTargets(contacts, { query, scope, region: 'US' });

  expect(targets.map(({ number }) => number)).toEqual(expectedNumbers);
});

test('multiple selection lists co-workers other than the user, as checkboxes', async () => {
  signInTestUser({ id: 'user-201' });
  mockContacts([...contacts, createCoworker('Maya Okafor', '201')]);
  const onSelect = jest.fn();
  renderScreen(
    <ContactPicker scope="coworkers" multiple selectedKeys={['user-204']} onSelect={onSelect} />,
  );

  fireEvent.press(await screen.findByRole('checkbox', { checked: true }));

  expect(screen.getAllByRole('checkbox')).toHaveLength(1);
  expect(onSelect).toHaveBeenCalledWith(
    expect.objectContaining({ userId: 'user-204', number: '204' }),
  );
});
