import { ChatCircleIcon } from 'phosphor-react-native/src/icons/ChatCircle';
import { ChatTextIcon } from 'phosphor-react-native/src/icons/ChatText';
import { EyeIcon } from 'phosphor-react-native/src/icons/Eye';
import { PhoneXIcon } from 'phosphor-react-native/src/icons/PhoneX';
import { VoicemailIcon } from 'phosphor-react-native/src/icons/Voicemail';
import type { ReactElement } from 'react';

import { useApiMutation } from '@/api/useApiMutation';
import { NotificationsOffBanner } from '@/notifications/NotificationsOffBanner';
import { CardSkeleton } from '@/ui/CardSkeleton';
import type { IconComponent } from '@/ui/Icon';
import { MenuGroup } from '@/ui/MenuGroup';
import { MenuRow } from '@/ui/MenuRow';
import { Page } from '@/ui/Page';
import { QueryState } from '@/ui/QueryState';
import { ScrollArea } from '@/ui/ScrollArea';
import { Switch } from '@/ui/Switch';

import {
  type NotificationSettings,
  saveSetting,
  type SettingName,
  useNotificationSettings,
} from './notificationSettings';

const KINDS = [
  { name: 'missedCalls', label: 'Missed calls', icon: PhoneXIcon },
  { name: 'voicemail', label: 'Voicemail', icon: VoicemailIcon },
  { name: 'chat', label: 'Chat messages', icon: ChatCircleIcon },
  { name: 'sms', label: 'Text messages', icon: ChatTextIcon },
] as const;

export function NotificationsScreen(): ReactElement {
  return (
    <Page title="Notifications" scroll={false}>
      <QueryState query={useNotificationSettings()} loading={<CardSkeleton />}>
        {(settings) => (
          <ScrollArea>
            <NotificationsOffBanner />
            <MenuGroup
              title="Notify me about"
              footer="These apply to all your phones. Incoming calls follow your answering rules."
            >
              {KINDS.map((kind) => (
                <SettingRow key={kind.name} {...kind} settings={settings} />
              ))}
            </MenuGroup>
            <MenuGroup
              title="Privacy"
              footer="With previews off, a notification shows who it’s from, but no text or picture."
            >
              <SettingRow
                name="previews"
                label="Show previews"
                icon={EyeIcon}
                settings={settings}
              />
            </MenuGroup>
          </ScrollArea>
        )}
      </QueryState>
    </Page>
  );
}

interface SettingRowProps {
  name: SettingName;
  label: string;
  icon: IconComponent;
  settings: NotificationSettings;
}

function SettingRow({ name, label, icon, settings }: SettingRowProps): ReactElement {
  const { mutate, isPending, variables } = useApiMutation({
    mutationFn: (value: boolean) => saveSetting(name, value),
    // Quick toggles reach the server in order.
    scope: { id: `notificationSettings.${name}` },
  });
  const value = isPending ? variables : settings[name];
  return (
    <MenuRow
      icon={icon}
      label={label}
      trailing={
        <Switch label={label} value={value} onValueChange={(newValue) => mutate(newValue)} />
      }
    />
  );
}
