import { MicrophoneSlashIcon } from 'phosphor-react-native/src/icons/MicrophoneSlash';
import { PhoneCallIcon } from 'phosphor-react-native/src/icons/PhoneCall';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';

import { useApiMutation } from '@/api/useApiMutation';
import { getAdapters } from '@/device/adapters';
import type { LocalFile } from '@/device/uploads';
import { usePermission } from '@/device/usePermission';
import { formatTimer } from '@/format/duration';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Column, Row } from '@/ui/Flex';
import { Page } from '@/ui/Page';
import { navigateBack } from '@/ui/PageHeader';
import { Text } from '@/ui/Text';
import { useAndroidBack } from '@/ui/useAndroidBack';
import { useCloseScreen } from '@/ui/useCloseScreen';
import { useDiscardGuard } from '@/ui/useDiscardGuard';
import { Waveform } from '@/ui/Waveform';

import { GreetingNameField } from './GreetingNameField';
import { PlayButton } from './PlayButton';
import { RecorderPanel } from './RecorderPanel';
import { getSavableFile } from './recording';
import { usePlayback } from './usePlayback';
import { useRecording } from './useRecording';

interface RecorderPageProps {
  title: string;
  prompt: string;
  defaultName: string;
  nameHint: string;
  save: (file: LocalFile, name: string, idempotencyKey: string) => Promise<unknown>;
}

function RecorderNotice({ isBlockedByCall }: { isBlockedByCall: boolean }): ReactElement {
  if (isBlockedByCall) return <Banner icon={PhoneCallIcon} title="Finish your call to record" />;
  return (
    <Banner
      icon={MicrophoneSlashIcon}
      title="Allow microphone access"
      message="Deskline needs it to record a greeting."
      action={{ label: 'Settings', onPress: getAdapters().openSettings }}
    />
  );
}

/** Records a greeting, then asks for its name. A failed save keeps the recording. */
export function RecorderPage(props: RecorderPageProps): ReactElement {
  const controls = useRecording();
  const { recording, isBlockedByCall } = controls;
  const { id, durationSec, amplitudes } = recording;
  const audioUrl = recording.file?.uri ?? '';
  const playback = usePlayback({ id: audioUrl, audioUrl, durationSec });
  const permission = usePermission('microphone', getAdapters().microphone);
  const isBlocked = isBlockedByCall || permission.status === 'denied';
  const [isNaming, setIsNaming] = useState(false);
  const form = useForm({ defaultValues: { name: props.defaultName } });
  const closeScreen = useCloseScreen();
  const allowLeave = useDiscardGuard(recording.status !== 'idle');
  const file = getSavableFile(recording);

  const saveMutation = useApiMutation({
    mutationFn: (input: { file: LocalFile; name: string; id: string }) =>
      props.save(input.file, input.name, input.id),
    form,
    successMessage: 'Greeting saved',
    onSuccess() {
      allowLeave();
      closeScreen();
    },
  });
  const submit = form.handleSubmit(({ name }) => file && saveMutation.mutate({ file, name, id }));

  const leaveNameStep = () => !saveMutation.isPending && setIsNaming(false);
  useAndroidBack(leaveNameStep, isNaming);

  async function closePage(): Promise<void> {
    if (recording.status === 'recording') await controls.stopRecording();
    navigateBack();
  }

  if (!isNaming) {
    return (
      <Page
        title={props.title}
        backIcon="close"
        onBack={closePage}
        footer={<Button label="Name and save" disabled={!file} onPress={() => setIsNaming(true)} />}
      >
        {isBlocked && <RecorderNotice isBlockedByCall={isBlockedByCall} />}
        <RecorderPanel
          controls={controls}
          playback={playback}
          prompt={props.prompt}
          disabled={isBlocked}
        />
      </Page>
    );
  }
  return (
    <Page
      title="Name your greeting"
      onBack={leaveNameStep}
      footer={<Button label="Save" loading={saveMutation.isPending} onPress={submit} />}
    >
      <Card>
        <Row gap="md">
          <PlayButton playback={playback} subject="recording" />
          <Column flex>
            <Waveform amplitudes={amplitudes} height={36} progress={playback.progress} />
          </Column>
          <Text variant="secondary" color="muted" tabular>
            {formatTimer(Math.round(durationSec))}
          </Text>
        </Row>
      </Card>
      <GreetingNameField control={form.control} hint={props.nameHint} onSubmit={submit} />
    </Page>
  );
}
