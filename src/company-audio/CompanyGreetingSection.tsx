import { router } from 'expo-router';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { MicrophoneIcon } from 'phosphor-react-native/src/icons/Microphone';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { UploadSimpleIcon } from 'phosphor-react-native/src/icons/UploadSimple';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useApiMutation } from '@/api/useApiMutation';
import { PlayButton } from '@/audio/PlayButton';
import { TrackDetails } from '@/audio/TrackDetails';
import { usePlayback } from '@/audio/usePlayback';
import type { LocalFile } from '@/device/uploads';
import { formatTimer } from '@/format/duration';
import { formatDay } from '@/format/time';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Chip } from '@/ui/Chip';
import { confirmAction } from '@/ui/dialog';
import { FieldError } from '@/ui/FieldError';
import { Column, Row } from '@/ui/Flex';
import { IconButton } from '@/ui/IconButton';
import { MenuRow } from '@/ui/MenuRow';
import { Section } from '@/ui/Section';
import { spacing } from '@/ui/theme';
import { Waveform } from '@/ui/Waveform';

import { type CompanyAudio, deleteGreeting, getGreetingTrack, uploadGreeting } from './queries';
import { useAudioUpload } from './useAudioUpload';

function confirmReplacement({ name }: LocalFile): Promise<boolean> {
  return confirmAction({
    title: 'Replace the company greeting?',
    message: `Callers will hear “${name}” from now on. The current greeting can't be restored.`,
    confirmLabel: 'Replace',
  });
}

function DeleteGreetingButton(): ReactElement {
  const deletion = useApiMutation({
    mutationFn: deleteGreeting,
    successMessage: 'Greeting deleted',
  });

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Delete the company greeting?',
      message: 'Callers will hear the built-in greeting instead.',
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (isConfirmed) deletion.mutate();
  }

  return (
    <IconButton
      icon={TrashIcon}
      label="Delete company greeting"
      variant="plain"
      weight="regular"
      disabled={deletion.isPending}
      onPress={confirmDeletion}
    />
  );
}

export function CompanyGreetingSection({ audio }: { audio: CompanyAudio }): ReactElement {
  const { greeting } = audio;
  const { durationSec, amplitudes } = greeting ?? audio.builtInGreeting;
  const playback = usePlayback(getGreetingTrack(audio));
  const { pickAndUpload, progressText, errorMessage } = useAudioUpload({
    upload: uploadGreeting,
    confirm: greeting ? confirmReplacement : undefined,
    successMessage: 'Greeting saved',
  });
  const details = [formatTimer(durationSec), greeting && formatDay(greeting.createdAt)];

  return (
    <Section title="Company greeting">
      <Card padded={false}>
        <MenuRow
          label={greeting?.name ?? 'Built-in greeting'}
          labelAccessory={<Chip label="Active" tone="success" icon={CheckIcon} />}
          description={<TrackDetails playback={playback} details={details} />}
          leading={<PlayButton playback={playback} subject="company greeting" />}
          trailing={greeting && <DeleteGreetingButton />}
        />
        <Column gap="md" style={styles.body}>
          <Waveform amplitudes={amplitudes} height={36} progress={playback.progress} />
          <Row gap="sm">
            <Button
              flex
              label="Record"
              variant="neutral"
              icon={MicrophoneIcon}
              onPress={() => router.push('/company-audio/record')}
            />
            <Button
              flex
              label={progressText ?? 'Upload'}
              variant="neutral"
              icon={progressText ? undefined : UploadSimpleIcon}
              iconWeight="bold"
              disabled={progressText !== undefined}
              onPress={pickAndUpload}
            />
          </Row>
          <FieldError message={errorMessage} />
        </Column>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({ body: { padding: spacing.lg, paddingTop: 0 } });
