import type { ReactElement } from 'react';
import { Modal, ScrollView, View } from 'react-native';

import { Button } from './Button';
import { Card } from './Card';
import { resolveDialog, useDialogStore } from './dialog';
import { Column } from './Flex';
import { Text } from './Text';
import { createStyles, spacing } from './theme';

export function DialogHost(): ReactElement | null {
  const styles = useStyles();
  const request = useDialogStore((state) => state.request);
  if (!request) return null;
  const { title, message, confirmLabel, cancelLabel = 'Cancel', destructive } = request;
  const cancelDialog = (): void => resolveDialog(false);
  return (
    <Modal
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={cancelDialog}
    >
      <View style={styles.scrim}>
        <Card
          role="alertdialog"
          aria-label={title}
          padded={false}
          onAccessibilityEscape={cancelDialog}
          style={styles.dialog}
        >
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
            <Text role="heading" variant="heading">
              {title}
            </Text>
            {message ? (
              <Text variant="callout" color="muted">
                {message}
              </Text>
            ) : null}
          </ScrollView>
          <Column gap="sm" style={styles.actions}>
            <Button
              label={confirmLabel}
              tone={destructive ? 'danger' : 'accent'}
              onPress={() => resolveDialog(true)}
            />
            <Button label={cancelLabel} variant="neutral" onPress={cancelDialog} />
          </Column>
        </Card>
      </View>
    </Modal>
  );
}

const useStyles = createStyles((theme) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xxl,
    backgroundColor: theme.colors.scrim,
  },
  dialog: { width: '100%', maxWidth: 340, maxHeight: '85%' },
  content: { gap: spacing.sm, padding: spacing.xl, paddingBottom: spacing.sm },
  actions: { padding: spacing.xl, paddingTop: spacing.md },
}));
