import { router } from 'expo-router';
import { CalendarPlusIcon } from 'phosphor-react-native/src/icons/CalendarPlus';
import { CameraIcon } from 'phosphor-react-native/src/icons/Camera';
import { ImageIcon } from 'phosphor-react-native/src/icons/Image';
import { type ReactElement, useState } from 'react';

import { IconButton } from '@/ui/IconButton';

import { OptionSheet } from '../OptionSheet';
import type { Thread } from '../types';
import { attachImage } from './attachments';

export function AttachButton({ thread }: { thread: Thread }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={ImageIcon}
        label="Attach"
        size={36}
        weight="regular"
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        title="Attach"
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        options={[
          {
            title: 'Take photo',
            icon: CameraIcon,
            onPress: () => attachImage(thread.id, 'camera'),
          },
          {
            title: 'Choose from library',
            icon: ImageIcon,
            onPress: () => attachImage(thread.id, 'library'),
          },
          thread.kind === 'chat' && {
            title: 'Meeting invite',
            icon: CalendarPlusIcon,
            onPress: () => router.push(`/threads/new-meeting?threadId=${thread.id}`),
          },
        ]}
      />
    </>
  );
}
