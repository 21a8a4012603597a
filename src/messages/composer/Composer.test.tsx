import { fireEvent, screen } from '@testing-library/react-native';

import { getAdapters } from '@/device/adapters';
import { pressButton } from '@/testing/interactions';
import { createThread } from '@/testing/messages';
import { renderScreen } from '@/testing/render';

import { useDraftStore } from '../drafts';
import { useOutboxStore } from '../outbox/outboxStore';
import { Composer } from './Composer';

const typeText = (text: string) => fireEvent.changeText(screen.getByLabelText('Message'), text);

async function chooseImage(sizeBytes: number): Promise<void> {
  const image = { uri: 'file:///photo.heic', width: 4, height: 3, sizeBytes };
  jest.mocked(getAdapters().imagePicker.pickImage).mockResolvedValue(image);
  await pressButton('Attach');
  await pressButton('Choose from library');
}

beforeEach(() => {
  useDraftStore.setState({ drafts: {} });
  useOutboxStore.setState({ entries: [] });
  renderScreen(<Composer thread={createThread()} placeholder="Message" onSend={jest.fn()} />);
});

test('Send moves the photo and its caption from the draft to the outbox', async () => {
  await chooseImage(10 * 1024 * 1024);
  await screen.findByRole('button', { name: 'Remove photo' });
  typeText(' The desk ');

  await pressButton('Send');

  expect(useOutboxStore.getState().entries).toMatchObject([
    { text: 'The desk', image: { width: 4 } },
  ]);
  expect(useDraftStore.getState().drafts).toEqual({});
});

test('text past the limit is kept and cannot be sent', () => {
  typeText('a'.repeat(4001));

  expect(screen.getByText('Too long · 4,001/4,000')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('a photo over 10 MB is refused', async () => {
  await chooseImage(10 * 1024 * 1024 + 1);

  expect(await screen.findByText(/larger than 10 MB/)).toBeOnTheScreen();
  expect(getAdapters().imageStore.saveImage).not.toHaveBeenCalled();
});

test('a denied camera offers Settings', async () => {
  jest.mocked(getAdapters().imagePicker.getPermission).mockResolvedValue('denied');

  await pressButton('Attach');
  await pressButton('Take photo');

  expect(await screen.findByText('Allow camera access')).toBeOnTheScreen();
  expect(getAdapters().imagePicker.pickImage).not.toHaveBeenCalled();
});
