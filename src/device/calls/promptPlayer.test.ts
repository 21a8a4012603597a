import { createAudioPlayer } from 'expo-audio';

import { createPromptPlayer } from './promptPlayer';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn() }));

test('the waiting tone does not throw when iOS refuses the audio session', () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  const play = jest.fn(() => {
    throw new Error('Session activation failed');
  });
  jest.mocked(createAudioPlayer).mockReturnValue({ replace: jest.fn(), play } as never);

  expect(createPromptPlayer().playWaitingTone).not.toThrow();
  expect(play).toHaveBeenCalled();
});
