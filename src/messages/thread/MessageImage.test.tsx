import { act, fireEvent, screen } from '@testing-library/react-native';

import { dispatchSocketConnect } from '@/api/socketEvents';
import { createMessage } from '@/testing/messages';
import { renderScreen } from '@/testing/render';

import { buildBubbles } from './bubbles';
import { MessageImage } from './MessageImage';

test('a thumbnail that failed to load is requested again after a reconnection', () => {
  const imageSize = { width: 4, height: 3 };
  const message = createMessage(1, { imageSize, thumbnailUrl: 'https://api.test/media/a.jpg' });
  const [bubble] = buildBubbles([message], [], { ownUserId: 'user-1', isSms: false });
  renderScreen(<>{bubble && <MessageImage bubble={bubble} size={imageSize} />}</>);
  fireEvent(screen.getByLabelText('Photo'), 'error', { nativeEvent: { error: 'timeout' } });
  expect(screen.queryByLabelText('Photo')).toBeNull();

  act(dispatchSocketConnect);

  expect(screen.getByLabelText('Photo')).toBeOnTheScreen();
});
