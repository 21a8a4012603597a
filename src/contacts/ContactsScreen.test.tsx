import { act, fireEvent, screen } from '@testing-library/react-native';

import { getAdapters } from '@/device/adapters';
import { PresenceText } from '@/presence/PresenceText';
import { applyPresences, usePresenceStore } from '@/presence/presenceStore';
import {
  createContact,
  createCoworker,
  createPresence,
  mockAddressBook,
  mockContacts,
} from '@/testing/contacts';
import { getCurrentUrl, renderScreen } from '@/testing/render';
import { signInTestUser } from '@/testing/session';

import { ContactsScreen } from './ContactsScreen';

const mockStartCall = jest.fn();
jest.mock('@/calls/useStartCall', () => ({ useStartCall: () => ({ startCall: mockStartCall }) }));
// The spy counts the renders of each row's presence.
jest.mock('@/presence/PresenceText', () => ({
  PresenceText: jest.fn(jest.requireActual('@/presence/PresenceText').PresenceText),
}));

beforeEach(() => {
  signInTestUser();
  mockContacts([
    createCoworker('Daniel Reyes', '204', '+14155550124'),
    createCoworker('Priya Nair', '212'),
    createContact('Elena Marsh', { Work: '+14155550142', Mobile: '+14155550143' }),
  ]);
  usePresenceStore.setState({ byUserId: new Map(), isLive: true });
  applyPresences([createPresence('user-204', { state: 'busy', note: 'In a workshop' })]);
});

async function renderContacts() {
  renderScreen(<ContactsScreen />);
  await screen.findByText('Daniel Reyes');
}

async function renderMobileSegment() {
  await renderContacts();
  fireEvent.press(screen.getByRole('tab', { name: 'Mobile' }));
}

describe('Office', () => {
  test('rows show the extension, presence and note', async () => {
    await renderContacts();

    expect(screen.getByText('Ext. 204')).toBeOnTheScreen();
    expect(screen.getByText('Busy · In a workshop')).toBeOnTheScreen();
    expect(screen.getByText('Offline')).toBeOnTheScreen();
    expect(screen.getByText('Work · (415) 555-0142')).toBeOnTheScreen();
  });

  test('one presence event re-renders one row', async () => {
    await renderContacts();
    jest.mocked(PresenceText).mockClear();

    act(() => applyPresences([createPresence('user-212', { state: 'onCall' })]));

    expect(screen.getByText('On a call')).toBeOnTheScreen();
    expect(jest.mocked(PresenceText).mock.calls.map(([{ userId }]) => userId)).toEqual([
      'user-212',
    ]);
  });

  test('a search without results says so', async () => {
    await renderContacts();

    fireEvent.changeText(screen.getByPlaceholderText('Search name or extension'), 'zzz');

    expect(screen.getByText('No matches')).toBeOnTheScreen();
  });

  test('two taps call a co-worker by extension', async () => {
    await renderContacts();

    fireEvent.press(screen.getByText('Daniel Reyes'));
    fireEvent.press(await screen.findByRole('button', { name: 'Call' }));

    expect(mockStartCall).toHaveBeenCalledWith('204');
  });

  test('the sheet shows that a busy co-worker is free only for a message', async () => {
    await renderContacts();

    fireEvent.press(screen.getByText('Daniel Reyes'));

    expect(await screen.findByLabelText('Call: Not now')).toBeOnTheScreen();
    expect(screen.getByLabelText('Message: Free now')).toBeOnTheScreen();
    expect(screen.getByLabelText('Meeting: Not now')).toBeOnTheScreen();
  });

  test('Text prefers the mobile number', async () => {
    await renderContacts();

    fireEvent.press(screen.getByText('Elena Marsh'));
    fireEvent.press(await screen.findByRole('button', { name: 'Text' }));

    expect(getCurrentUrl()).toContain('14155550143');
  });
});

describe('Mobile', () => {
  test('asks for access only after Continue, then lists the contacts', async () => {
    mockAddressBook('undetermined');
    await renderMobileSegment();
    const continueButton = await screen.findByRole('button', { name: 'Continue' });
    expect(getAdapters().contacts.requestPermission).not.toHaveBeenCalled();

    mockAddressBook('granted', { 'Hannah Kim': '415.555.0186' });
    fireEvent.press(continueButton);

    expect(await screen.findByText('Home · (415) 555-0186')).toBeOnTheScreen();
    expect(getAdapters().contacts.requestPermission).toHaveBeenCalled();
  });

  test('denied access offers Settings', async () => {
    mockAddressBook('denied');
    await renderMobileSegment();

    fireEvent.press(await screen.findByRole('button', { name: 'Settings' }));

    expect(screen.getByText('Allow contacts access')).toBeOnTheScreen();
    expect(getAdapters().openSettings).toHaveBeenCalled();
  });

  test('limited access can be extended', async () => {
    mockAddressBook('limited');
    await renderMobileSegment();
    const addButton = await screen.findByRole('button', { name: 'Add more' });

    mockAddressBook('limited', { 'Hannah Kim': '4155550186' });
    fireEvent.press(addButton);

    expect(await screen.findByText('Hannah Kim')).toBeOnTheScreen();
    expect(getAdapters().contacts.presentAccessPicker).toHaveBeenCalled();
  });

  test('Edit opens the system form', async () => {
    mockAddressBook('granted', { 'Hannah Kim': '4155550186' });
    await renderMobileSegment();

    fireEvent.press(await screen.findByText('Hannah Kim'));
    await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Edit' })));

    expect(getAdapters().contacts.presentEditForm).toHaveBeenCalledWith('device-Hannah Kim');
  });
});
