import { router } from 'expo-router';
import { MicrophoneIcon } from 'phosphor-react-native/src/icons/Microphone';
import type { ReactElement } from 'react';

import { OfflineNotice } from '@/api/OfflineNotice';
import { Button } from '@/ui/Button';
import { CardSkeleton } from '@/ui/CardSkeleton';
import { EmptyState } from '@/ui/EmptyState';
import { Page } from '@/ui/Page';
import { QueryState } from '@/ui/QueryState';

import { GreetingGroups } from './GreetingGroups';
import { useGreetings } from './queries';

const RECORD_ACTION = {
  label: 'Record a greeting',
  icon: MicrophoneIcon,
  onPress: () => router.push('/greetings/new'),
};

export function GreetingsScreen(): ReactElement {
  const query = useGreetings();
  const hasGreetings = Boolean(query.data?.length);
  return (
    <Page
      title="Greetings"
      scroll={hasGreetings}
      footer={hasGreetings && <Button {...RECORD_ACTION} />}
    >
      <QueryState
        query={query}
        loading={<CardSkeleton />}
        isEmpty={!hasGreetings}
        empty={
          <EmptyState
            icon={MicrophoneIcon}
            title="No greetings yet"
            message="Callers who reach your voicemail hear the built-in greeting until you record your own."
            action={RECORD_ACTION}
          />
        }
      >
        <OfflineNotice subject="greetings" updatedAt={query.dataUpdatedAt} />
        <GreetingGroups greetings={query.data ?? []} />
      </QueryState>
    </Page>
  );
}
