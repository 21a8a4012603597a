import { router } from 'expo-router';
import { ChatCircleIcon } from 'phosphor-react-native/src/icons/ChatCircle';
import { ChatTextIcon } from 'phosphor-react-native/src/icons/ChatText';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { type ReactElement, useState } from 'react';

import { useIsOnline } from '@/api/connectivity';
import { Button } from '@/ui/Button';
import { OfflineBanner } from '@/ui/OfflineBanner';
import { SearchField } from '@/ui/SearchField';
import { TabScreen } from '@/ui/TabScreen';

import { OptionSheet, type SheetOption } from '../OptionSheet';
import { useDebouncedValue } from '../useDebouncedValue';
import { SearchResults } from './SearchResults';
import { ThreadList } from './ThreadList';

const MAX_SEARCH_LENGTH = 200;
const NEW_THREAD_OPTIONS: SheetOption[] = [
  {
    title: 'Chat',
    subtitle: 'With one or more co-workers',
    icon: ChatCircleIcon,
    onPress: () => router.push('/threads/new-chat'),
  },
  {
    title: 'SMS',
    subtitle: 'Text from a business number',
    icon: ChatTextIcon,
    tone: 'secondary',
    onPress: () => router.push('/threads/new-sms'),
  },
];

export function MessagesScreen(): ReactElement {
  const [searchText, setSearchText] = useState('');
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const query = useDebouncedValue(searchText.trim());
  const isOnline = useIsOnline();
  const openMenu = () => setIsMenuOpen(true);

  return (
    <TabScreen
      title="Messages"
      action={<Button label="New" icon={PlusIcon} size="small" onPress={openMenu} />}
      header={
        <>
          {!isOnline && <OfflineBanner message="Messages will send when you reconnect." />}
          <SearchField
            value={searchText}
            onChangeText={setSearchText}
            placeholder="Search messages"
            maxLength={MAX_SEARCH_LENGTH}
          />
        </>
      }
    >
      {query ? <SearchResults text={query} /> : <ThreadList onNew={openMenu} />}
      <OptionSheet
        title="New message"
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        options={NEW_THREAD_OPTIONS}
      />
    </TabScreen>
  );
}
