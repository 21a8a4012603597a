import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { VoicemailIcon } from 'phosphor-react-native/src/icons/Voicemail';
import type { ReactElement } from 'react';

import { isNotFound } from '@/api/ApiError';
import { useIsOnline } from '@/api/connectivity';
import { useRemoteParty } from '@/contacts/names';
import { formatDay, formatDayAndTime } from '@/format/time';
import { Avatar } from '@/ui/Avatar';
import { Banner } from '@/ui/Banner';
import { Card } from '@/ui/Card';
import { CardSkeleton } from '@/ui/CardSkeleton';
import { EmptyState } from '@/ui/EmptyState';
import { Column, Row } from '@/ui/Flex';
import { useHasLargeText } from '@/ui/fontScale';
import { OfflineBanner } from '@/ui/OfflineBanner';
import { Page } from '@/ui/Page';
import { QueryState } from '@/ui/QueryState';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { useIsCompact } from '@/ui/useIsCompact';

import { findListedVoicemail, getVoicemailQuery, type Voicemail } from './queries';
import { VoicemailActions } from './VoicemailActions';
import { VoicemailPlayer } from './VoicemailPlayer';

export function VoicemailDetailScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useQuery(getVoicemailQuery(id));
  const voicemail = query.data ?? findListedVoicemail(id);
  const isOnline = useIsOnline();
  const isPurged = isNotFound(query.error);

  if (isPurged || !voicemail) {
    return (
      <Page title="Voicemail" scroll={false}>
        {isPurged ? (
          <EmptyState
            icon={VoicemailIcon}
            title="Voicemail not found"
            message="Deleted voicemail is removed for good after 30 days."
          />
        ) : (
          <QueryState query={query} loading={<CardSkeleton />}>
            {null}
          </QueryState>
        )}
      </Page>
    );
  }
  return (
    <Page key={id} title="Voicemail" footer={<VoicemailActions voicemail={voicemail} />}>
      {!isOnline && <OfflineBanner message="Reconnect to listen or call back." />}
      <Caller voicemail={voicemail} />
      {voicemail.purgeAt && (
        <Banner
          icon={TrashIcon}
          title="In Trash"
          message={`Restore it to keep it past ${formatDay(voicemail.purgeAt)}.`}
        />
      )}
      <VoicemailPlayer voicemail={voicemail} />
      <Transcript voicemail={voicemail} />
    </Page>
  );
}

function Caller({ voicemail }: { voicemail: Voicemail }): ReactElement {
  const { title, name, formattedNumber } = useRemoteParty(voicemail.from, voicemail.fromName);
  const details = [name && formattedNumber, formatDayAndTime(voicemail.receivedAt)];
  const hasLargeText = useHasLargeText();
  const separator = useIsCompact() ? '\n' : ' · ';
  return (
    <Row gap="lg">
      {!hasLargeText && <Avatar name={name} size={64} />}
      <Column flex gap="xxs">
        <Text role="heading" variant="title" numberOfLines={3} selectable>
          {title}
        </Text>
        <Text variant="secondary" color="muted" selectable>
          {details.filter(Boolean).join(separator)}
        </Text>
      </Column>
    </Row>
  );
}

function Transcript({ voicemail }: { voicemail: Voicemail }): ReactElement {
  const { transcript, transcriptState } = voicemail;
  const notice =
    transcriptState === 'pending'
      ? 'Transcribing… You can listen in the meantime.'
      : "There's no transcript of this message. You can still listen to it.";
  return (
    <Section title="Transcript">
      <Card>
        <Text color={transcript ? 'text' : 'muted'} selectable>
          {transcript || notice}
        </Text>
      </Card>
    </Section>
  );
}
