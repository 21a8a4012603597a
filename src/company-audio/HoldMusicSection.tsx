import { UploadSimpleIcon } from 'phosphor-react-native/src/icons/UploadSimple';
import type { ReactElement } from 'react';

import { FieldError } from '@/ui/FieldError';
import { IconButton } from '@/ui/IconButton';
import { MenuGroup } from '@/ui/MenuGroup';
import { MenuRow } from '@/ui/MenuRow';

import { HoldMusicRow } from './HoldMusicRow';
import { type HoldMusic, uploadHoldMusic } from './queries';
import { useAudioUpload } from './useAudioUpload';

export function HoldMusicSection({ tracks }: { tracks: HoldMusic[] }): ReactElement {
  const { pickAndUpload, progressText, errorMessage } = useAudioUpload({
    upload: uploadHoldMusic,
    successMessage: 'Callers on hold now hear your track',
  });
  const targetProps = { disabled: progressText !== undefined, onPress: pickAndUpload };
  const description = progressText ?? 'MP3 or WAV, up to 10 MB';

  return (
    <MenuGroup
      title="Hold music"
      footer="Everyone who calls your company hears these."
      dividerInset={68}
    >
      {tracks.map((music) => (
        <HoldMusicRow key={music.id} music={music} />
      ))}
      <MenuRow
        label="Upload a track"
        tone="accent"
        description={errorMessage ? <FieldError message={errorMessage} /> : description}
        leading={
          <IconButton
            aria-hidden
            tabIndex={-1}
            icon={UploadSimpleIcon}
            label="Upload"
            tone="accent"
            weight="bold"
            {...targetProps}
          />
        }
        {...targetProps}
      />
    </MenuGroup>
  );
}
