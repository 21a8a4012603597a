import { getStringAsync } from 'expo-clipboard';
import { ClipboardTextIcon } from 'phosphor-react-native/src/icons/ClipboardText';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useIsOnline } from '@/api/connectivity';
import { useCurrentUser } from '@/auth/currentUser';
import { useRemoteParty } from '@/contacts/names';
import { Avatar } from '@/ui/Avatar';
import { Button } from '@/ui/Button';
import { Chip } from '@/ui/Chip';
import { Row } from '@/ui/Flex';
import { Text } from '@/ui/Text';
import { MIN_TOUCH_SIZE } from '@/ui/theme';
import { showToast } from '@/ui/toast';

import { parseDialTarget, toDialInput } from './dialTarget';

interface DialTargetHintProps {
  input: string;
  onPaste: (input: string) => void;
}

/** The line under the number: who it belongs to, or why it will not be dialed as usual. */
export function DialTargetHint({ input, onPaste }: DialTargetHintProps): ReactElement {
  const { company } = useCurrentUser();
  const isOnline = useIsOnline();
  const target = parseDialTarget(input, company);
  const { name, label, formattedNumber } = useRemoteParty(target?.value ?? '');

  async function pasteNumber(): Promise<void> {
    const pastedInput = toDialInput(await getStringAsync().catch(() => ''), company.region);
    if (pastedInput) onPaste(pastedInput);
    else showToast({ message: 'Copy a phone number first.' });
  }

  function renderHint(): ReactElement | null {
    if (target?.kind === 'emergency') {
      return (
        <Chip tone="danger" numberOfLines={2} label="Emergency call · Uses your phone's dialer" />
      );
    }
    if (!isOnline) return <Chip tone="warning" label="You're offline" />;
    if (!input) {
      return (
        <Button
          label="Paste"
          icon={ClipboardTextIcon}
          variant="text"
          size="small"
          onPress={pasteNumber}
        />
      );
    }
    if (!name) return null;
    return (
      <>
        <Avatar name={name} size={28} />
        <Text variant="rowTitle" numberOfLines={1} maxFontSizeMultiplier={1.5}>
          {name}
          <Text variant="callout" color="muted">{` · ${label ?? formattedNumber}`}</Text>
        </Text>
      </>
    );
  }

  return (
    <Row gap="sm" justify="center" aria-live="polite" style={styles.hint}>
      {renderHint()}
    </Row>
  );
}

const styles = StyleSheet.create({ hint: { minHeight: MIN_TOUCH_SIZE } });
