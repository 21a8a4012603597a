import { ProhibitIcon } from 'phosphor-react-native/src/icons/Prohibit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { isE164 } from '@/contacts/contact';
import { getFirstName } from '@/format/name';
import { Banner } from '@/ui/Banner';
import { spacing } from '@/ui/theme';
import { useToastOffset } from '@/ui/toastPosition';

import { Composer } from '../composer/Composer';
import type { ThreadIdentity } from '../threadIdentity';
import type { Thread } from '../types';

const TOAST_CLEARANCE = 96;

interface ThreadFooterProps {
  thread: Thread;
  identity: ThreadIdentity;
  onSend: () => void;
}

function getBlockNotice({ isOptedOut, toNumber, lineLabel }: Thread, { title }: ThreadIdentity) {
  if (isOptedOut) {
    const message = `You can text them from ${lineLabel} again after they reply START.`;
    return { title: `${title} opted out of texts`, message };
  }
  return toNumber && !isE164(toNumber) ? { title: "This sender can't receive replies" } : null;
}

function getPlaceholder({ kind }: Thread, { name }: ThreadIdentity): string {
  if (kind === 'sms') return 'Text message';
  return name ? `Message ${getFirstName(name)}` : 'Message the group';
}

export function ThreadFooter({ thread, identity, onSend }: ThreadFooterProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  useToastOffset('bottom', bottom + TOAST_CLEARANCE);
  const notice = getBlockNotice(thread, identity);
  return (
    <View style={[styles.footer, { paddingBottom: bottom + spacing.sm }]}>
      {notice ? (
        <Banner icon={ProhibitIcon} {...notice} />
      ) : (
        <Composer thread={thread} placeholder={getPlaceholder(thread, identity)} onSend={onSend} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: spacing.md, paddingTop: spacing.xs },
});
