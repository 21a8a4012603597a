import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { ChatCircleIcon } from 'phosphor-react-native/src/icons/ChatCircle';
import { DotsThreeCircleIcon } from 'phosphor-react-native/src/icons/DotsThreeCircle';
import { PhoneIcon } from 'phosphor-react-native/src/icons/Phone';
import { UsersIcon } from 'phosphor-react-native/src/icons/Users';
import { VoicemailIcon } from 'phosphor-react-native/src/icons/Voicemail';

import { useUnreadMessageCount } from '@/messages/threadQueries';
import { TabBar } from '@/ui/TabBar';
import { useUnreadVoicemailCount } from '@/voicemail/queries';

/** Each key is a route in src/app/(app)/(tabs). A tab shows its `badgeCount`, if it has one. */
function useTabs() {
  return [
    { key: 'index', label: 'Calls', icon: PhoneIcon },
    { key: 'contacts', label: 'Contacts', icon: UsersIcon },
    {
      key: 'voicemail',
      label: 'Voicemail',
      icon: VoicemailIcon,
      badgeCount: useUnreadVoicemailCount(),
    },
    {
      key: 'messages',
      label: 'Messages',
      icon: ChatCircleIcon,
      badgeCount: useUnreadMessageCount(),
    },
    { key: 'more', label: 'More', icon: DotsThreeCircleIcon },
  ];
}

export function AppTabBar({ state, navigation }: BottomTabBarProps) {
  return (
    <TabBar
      tabs={useTabs()}
      activeKey={state.routeNames[state.index] ?? 'index'}
      onSelect={(key) => navigation.navigate(key)}
    />
  );
}
