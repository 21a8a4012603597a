import { ArrowCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowCounterClockwise';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { MicrophoneIcon } from 'phosphor-react-native/src/icons/Microphone';
import { RecordIcon } from 'phosphor-react-native/src/icons/Record';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { formatTimer } from '@/format/duration';
import { Card } from '@/ui/Card';
import { Chip } from '@/ui/Chip';
import { Column, Row } from '@/ui/Flex';
import { IconButton } from '@/ui/IconButton';
import { Text } from '@/ui/Text';
import { useIsShortWindow } from '@/ui/useIsShortWindow';
import { Waveform } from '@/ui/Waveform';

import { PlayButton } from './PlayButton';
import { RecordButton } from './RecordButton';
import { getSavableFile, MAX_RECORDING_SEC, MIN_RECORDING_SEC, type Recording } from './recording';
import type { Playback } from './usePlayback';
import type { RecordingControls } from './useRecording';

interface RecorderPanelProps {
  controls: RecordingControls;
  playback: Playback;
  /** What to say. */
  prompt: string;
  disabled: boolean;
}

function getStatusChip(recording: Recording): ComponentProps<typeof Chip> {
  if (recording.status === 'idle' || recording.status === 'starting') {
    return { label: 'Ready to record', tone: 'neutral', icon: MicrophoneIcon };
  }
  if (!recording.file) return { label: 'Recording', tone: 'danger', icon: RecordIcon };
  return getSavableFile(recording)
    ? { label: 'Recorded', tone: 'success', icon: CheckIcon }
    : { label: 'Too short', tone: 'warning', icon: WarningIcon };
}

export function RecorderPanel(props: RecorderPanelProps): ReactElement {
  const { controls, playback, prompt, disabled } = props;
  const { recording } = controls;
  const { status, durationSec, amplitudes, file } = recording;
  const isShort = useIsShortWindow();
  const isRecording = status === 'recording' || status === 'stopping';
  const totalSec = file ? Math.round(durationSec) : MAX_RECORDING_SEC;
  const hint = getSavableFile(recording)
    ? 'Play it back, then save it or record it again.'
    : `${prompt}\nRecord for at least ${MIN_RECORDING_SEC} seconds.`;

  return (
    <Column gap={isShort ? 'sm' : 'xl'} justify="space-around" style={styles.panel}>
      <Column align="center" gap={isShort ? 'xxs' : 'md'}>
        <Chip {...getStatusChip(recording)} />
        <Row role="timer" accessible align="baseline" gap="sm">
          <Text variant={isShort ? 'display' : 'timer'} maxFontSizeMultiplier={1.3} tabular>
            {formatTimer(file ? playback.positionSec : durationSec)}
          </Text>
          <Text variant="heading" color="muted" maxFontSizeMultiplier={1.3} tabular>
            / {formatTimer(totalSec)}
          </Text>
        </Row>
      </Column>
      <Column gap={isShort ? 'sm' : 'xl'}>
        <Card>
          <Waveform
            amplitudes={amplitudes}
            height={isShort ? 56 : 120}
            live={isRecording}
            progress={playback.progress}
            onSeek={file ? playback.seek : undefined}
          />
        </Card>
        <Text
          variant="callout"
          color="muted"
          align="center"
          maxFontSizeMultiplier={isShort ? 1.2 : 1.5}
          style={styles.hint}
        >
          {hint}
        </Text>
      </Column>
      <Row justify="space-evenly" align="flex-end">
        <IconButton
          icon={ArrowCounterClockwiseIcon}
          label="Retake"
          caption="Retake"
          size={56}
          weight="regular"
          disabled={!file}
          style={styles.sideButton}
          onPress={controls.discardRecording}
        />
        <RecordButton
          isRecording={isRecording}
          disabled={status !== 'recording' && (disabled || status !== 'idle')}
          onPress={isRecording ? controls.stopRecording : controls.startRecording}
        />
        <PlayButton
          playback={playback}
          subject="recording"
          size={56}
          hasCaption
          disabled={!file}
          style={styles.sideButton}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1 },
  hint: { minHeight: 42 },
  // Centres the 56 pt circles on the 80 pt one while the captions share a line.
  sideButton: { gap: 20 },
});
