import { SpeakerHighIcon } from 'phosphor-react-native/src/icons/SpeakerHigh';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { StyleSheet } from 'react-native';

import { api } from '@/api/client';
import { isOnline } from '@/api/connectivity';
import { isCallUsingAudio } from '@/audio/audioSession';
import { playTrack, type Track } from '@/audio/playback';
import { PlayButton } from '@/audio/PlayButton';
import { usePlayback } from '@/audio/usePlayback';
import { formatDuration, formatTimer } from '@/format/duration';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Column, Row } from '@/ui/Flex';
import { IconButton } from '@/ui/IconButton';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme';
import { Waveform } from '@/ui/Waveform';

import { cycleRate, toggleSpeaker, usePlayerSettings } from './playerSettings';
import type { Voicemail } from './queries';

export function VoicemailPlayer({ voicemail }: { voicemail: Voicemail }): ReactElement {
  const { id, durationSec, amplitudes } = voicemail;
  const track: Track = {
    ...voicemail,
    refreshUrl: async () => (await api.get('/voicemail/{id}', { path: { id } })).audioUrl,
  };
  const settings = usePlayerSettings();
  const playback = usePlayback(track, settings);

  const playOnOpen = useEffectEvent(() => {
    if (isOnline() && !isCallUsingAudio()) void playTrack(track, settings);
  });
  useEffect(() => playOnOpen(), []);

  return (
    <Card style={styles.card}>
      <Column gap="sm">
        <Waveform
          amplitudes={amplitudes}
          progress={playback.progress}
          onSeek={playback.seek}
          valueText={`${formatDuration(playback.positionSec)} of ${formatDuration(durationSec)}`}
        />
        <Row justify="space-between">
          <Text role="timer" variant="secondaryStrong" tabular>
            {playback.status === 'loading' ? 'Loading…' : formatTimer(playback.positionSec)}
          </Text>
          <Text variant="secondary" color="muted" tabular>
            {formatTimer(durationSec)}
          </Text>
        </Row>
      </Column>
      <Row gap="xxl">
        <Column flex align="flex-end">
          <Button
            label={`${settings.rate}×`}
            aria-label={`Speed, ${settings.rate}×`}
            variant="neutral"
            size="small"
            haptic
            onPress={cycleRate}
          />
        </Column>
        <PlayButton playback={playback} subject="voicemail" variant="solid" size={64} />
        <Column flex align="flex-start">
          <IconButton
            icon={SpeakerHighIcon}
            label="Speaker"
            size={44}
            selected={settings.output === 'speaker'}
            onPress={toggleSpeaker}
          />
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingTop: spacing.xxl, paddingBottom: spacing.xl } });
