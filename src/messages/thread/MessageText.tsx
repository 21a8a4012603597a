import { openURL } from 'expo-linking';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { useCurrentUser } from '@/auth/currentUser';
import { startCall } from '@/calls/actions/startCall';
import { confirmAction } from '@/ui/dialog';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme';
import { showToast } from '@/ui/toast';

import { splitLinks, type TextSpan } from './links';

async function openSpan({ text, url, phoneNumber }: TextSpan): Promise<void> {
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
  text: string;
  onLongPress: () => void;
}

export function MessageText({ text, onLongPress }: MessageTextProps): ReactElement {
  const { region } = useCurrentUser().company;
  const spans = useMemo(() => splitLinks(text, region), [text, region]);
  return (
    <Text style={styles.text}>
      {spans.map((span, index) =>
        span.url || span.phoneNumber ? (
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
