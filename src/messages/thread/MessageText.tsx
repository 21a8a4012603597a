import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { startCall } from '@/calls/actions/startCall';
import { confirmAction } from '@/ui/dialog';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme';
import { showToast } from '@/ui/toast';

import type { TextSpan } from './links';

export function isLink({ url, phoneNumber }: TextSpan): boolean {
  return Boolean(url ?? phoneNumber);
}

export async function openSpan({ text, url, phoneNumber }: TextSpan): Promise<void> {
  if (url) {
    await openURL(url).catch(() => showToast({ message: 'No app on this phone opens this link.' }));
  } else if (
    phoneNumber &&
    (await confirmAction({ title: `Call ${text}?`, confirmLabel: 'Call' }))
  ) {
    await startCall(phoneNumber);
  }
}

interface MessageTextProps {
  spans: TextSpan[];
  onLongPress: () => void;
}

export function MessageText({ spans, onLongPress }: MessageTextProps): ReactElement {
  return (
    <Text style={styles.text}>
      {spans.map((span, index) =>
        isLink(span) ? (
          <Text
            key={index}
            role="link"
            color="accent"
            style={styles.link}
            onPress={() => openSpan(span)}
            onLongPress={onLongPress}
          >
            {span.text}
          </Text>
        ) : (
          span.text
        ),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({
  text: { paddingHorizontal: spacing.md, paddingVertical: 9 },
  link: { textDecorationLine: 'underline' },
});
