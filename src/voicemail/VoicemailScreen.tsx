import { router } from 'expo-router';
import { BookmarkSimpleIcon } from 'phosphor-react-native/src/icons/BookmarkSimple';
import { MicrophoneIcon } from 'phosphor-react-native/src/icons/Microphone';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { VoicemailIcon } from 'phosphor-react-native/src/icons/Voicemail';
import { type ReactElement, useState } from 'react';

import { OfflineNotice } from '@/api/OfflineNotice';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { QueryState } from '@/ui/QueryState';
import { SegmentedControl, type SegmentOption } from '@/ui/SegmentedControl';
import { TabScreen } from '@/ui/TabScreen';

import { type Folder, useFolder } from './queries';
import { VoicemailList } from './VoicemailList';

const FOLDERS: SegmentOption<Folder>[] = [
  { value: 'inbox', label: 'Inbox' },
  { value: 'saved', label: 'Saved' },
  { value: 'trash', label: 'Trash' },
];

const TRASH_NOTE = 'Deleted voicemail stays here for 30 days.';

const EMPTY_STATES = {
  inbox: {
    icon: VoicemailIcon,
    title: 'No voicemail',
    message: 'When a caller leaves a message, you can read it and listen to it here.',
  },
  saved: {
    icon: BookmarkSimpleIcon,
    title: 'Nothing saved',
    message: 'Open a voicemail and choose Save to keep it here.',
  },
  trash: { icon: TrashIcon, title: 'Trash is empty', message: TRASH_NOTE },
};

export function VoicemailScreen(): ReactElement {
  const [folder, setFolder] = useState<Folder>('inbox');
  const query = useFolder(folder);

  return (
    <TabScreen
      title="Voicemail"
      action={
        <Button
          label="Greetings"
          variant="outline"
          size="small"
          icon={MicrophoneIcon}
          iconWeight="fill"
          onPress={() => router.push('/greetings')}
        />
      }
      header={
        <>
          <OfflineNotice subject="voicemail" updatedAt={query.dataUpdatedAt} />
          <SegmentedControl label="Folder" options={FOLDERS} value={folder} onChange={setFolder} />
        </>
      }
    >
      <QueryState
        query={query}
        isEmpty={query.data?.length === 0}
        empty={<EmptyState {...EMPTY_STATES[folder]} />}
      >
        <VoicemailList
          key={folder}
          query={query}
          note={folder === 'trash' ? TRASH_NOTE : undefined}
        />
      </QueryState>
    </TabScreen>
  );
}
