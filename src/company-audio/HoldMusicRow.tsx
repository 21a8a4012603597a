import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useApiMutation } from '@/api/useApiMutation';
import { PlayButton } from '@/audio/PlayButton';
import { TrackDetails } from '@/audio/TrackDetails';
import { usePlayback } from '@/audio/usePlayback';
import { formatTimer } from '@/format/duration';
import { formatFileSize } from '@/format/fileSize';
import { confirmAction } from '@/ui/dialog';
import { IconButton } from '@/ui/IconButton';
import { MenuRow } from '@/ui/MenuRow';
import { SelectionMark } from '@/ui/SelectionMark';
import { MIN_TOUCH_SIZE } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

import { deleteHoldMusic, getHoldMusicTrack, type HoldMusic, selectHoldMusic } from './queries';

export function HoldMusicRow({ music }: { music: HoldMusic }): ReactElement {
  const { id, name, selected, sizeBytes } = music;
  const isUpload = music.source === 'upload';
  const playback = usePlayback(getHoldMusicTrack(music));
  const selection = useApiMutation({
    mutationFn: selectHoldMusic,
    scope: { id: 'holdMusic' },
    successMessage: `Callers on hold now hear “${name}”`,
  });
  const deletion = useApiMutation({ mutationFn: deleteHoldMusic, successMessage: 'Track deleted' });
  const details = [
    selection.isPending ? 'Selecting…' : null,
    isUpload ? 'Uploaded' : music.artist,
    formatTimer(music.durationSec),
    sizeBytes ? formatFileSize(sizeBytes) : null,
  ];

  function selectTrack(): void {
    if (!selected) selection.mutate(id);
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Delete “${name}”?`,
      message: "You'd have to upload it again to use it.",
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (isConfirmed) deletion.mutate(id);
  }

  return (
    <MenuRow
      role="radio"
      aria-checked={selected}
      aria-busy={selection.isPending}
      haptic
      label={name}
      description={<TrackDetails playback={playback} details={details} />}
      leading={<PlayButton playback={playback} subject={name} />}
      trailing={
        <>
          {isUpload && !selected && (
            <IconButton
              icon={TrashIcon}
              label={`Delete ${name}`}
              variant="plain"
              weight="regular"
              disabled={deletion.isPending}
              onPress={confirmDeletion}
            />
          )}
          <Touchable aria-hidden tabIndex={-1} haptic style={styles.mark} onPress={selectTrack}>
            <SelectionMark selected={selected} />
          </Touchable>
        </>
      }
      onPress={selectTrack}
    />
  );
}

const styles = StyleSheet.create({
  mark: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
