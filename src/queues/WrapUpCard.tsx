import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { formatTimer } from '@/format/duration';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Column, Row } from '@/ui/Flex';
import { useHasLargeText } from '@/ui/fontScale';
import { Text } from '@/ui/Text';
import { useIsCompact } from '@/ui/useIsCompact';

import { useExtendWrapUp } from './mutations';
import { useWrapUpCountdown } from './useWrapUpCountdown';

export function WrapUpCard({ endsAt, onEnd }: { endsAt: string; onEnd: () => void }): ReactElement {
  const isCompact = useIsCompact();
  const remainingSec = useWrapUpCountdown(endsAt);
  const extension = useExtendWrapUp();
  const Summary = useHasLargeText() ? Column : Row;
  const Actions = isCompact ? Column : Row;
  return (
    <Card>
      <Summary gap="md">
        <Text role="timer" variant="display" color="accent" tabular maxFontSizeMultiplier={1.3}>
          {formatTimer(remainingSec)}
        </Text>
        <Column style={styles.labels}>
          <Text variant="rowTitle">Finish your notes</Text>
          <Text variant="secondary" color="muted">
            You’ll be Ready when time is up.
          </Text>
        </Column>
      </Summary>
      <Actions gap="sm">
        <Button
          label="Add 30 s"
          variant="neutral"
          flex={!isCompact}
          loading={extension.isPending}
          onPress={() => extension.mutate(endsAt)}
        />
        <Button label="End wrap-up" flex={!isCompact} onPress={onEnd} />
      </Actions>
    </Card>
  );
}

const styles = StyleSheet.create({ labels: { flexShrink: 1 } });
