import { CalendarBlankIcon } from 'phosphor-react-native/src/icons/CalendarBlank';
import { ImageIcon } from 'phosphor-react-native/src/icons/Image';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import type { ReactElement } from 'react';

import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';

import type { Preview } from './preview';

const ATTACHMENT_ICONS = { image: ImageIcon, meeting: CalendarBlankIcon };
const NOTICE_COLORS = { 'Not sent': 'danger', Draft: 'accent', Sending: 'muted' } as const;

interface PreviewLineProps {
  preview: Preview;
  isUnread: boolean;
}

export function PreviewLine({ preview, isUnread }: PreviewLineProps): ReactElement {
  const { text, attachment, notice } = preview;
  const color = isUnread ? 'text' : 'muted';
  return (
    <>
      {notice === 'Not sent' && (
        <Icon icon={WarningCircleIcon} size={15} color="danger" weight="fill" />
      )}
      {attachment && !notice && (
        <Icon icon={ATTACHMENT_ICONS[attachment]} size={15} color={color} weight="fill" />
      )}
      <Text variant="secondary" color={color} numberOfLines={1}>
        {notice && (
          <Text variant="secondaryStrong" color={NOTICE_COLORS[notice]}>
            {notice}
          </Text>
        )}
        {notice ? ` · ${text}` : text}
      </Text>
    </>
  );
}
