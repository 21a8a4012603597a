import { PauseIcon } from 'phosphor-react-native/src/icons/Pause';
import { PlayIcon } from 'phosphor-react-native/src/icons/Play';
import type { ReactElement } from 'react';

import { IconButton, type IconButtonProps } from '@/ui/IconButton';

import type { Playback } from './usePlayback';

interface PlayButtonProps extends Pick<IconButtonProps, 'size' | 'variant' | 'disabled' | 'style'> {
  playback: Playback;
  /** What it plays, for the accessible name. */
  subject: string;
  hasCaption?: boolean;
}

export function PlayButton({
  playback,
  subject,
  hasCaption,
  ...props
}: PlayButtonProps): ReactElement {
  const isPaused = playback.status === 'paused';
  const verb = isPaused ? 'Play' : 'Pause';
  return (
    <IconButton
      icon={isPaused ? PlayIcon : PauseIcon}
      label={`${verb} ${subject}`}
      caption={hasCaption ? verb : undefined}
      variant={isPaused ? 'neutral' : 'solid'}
      aria-busy={playback.status === 'loading'}
      onPress={playback.toggle}
      {...props}
    />
  );
}
