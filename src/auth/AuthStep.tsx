import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from '@/ui/Flex';
import { useHasLargeText } from '@/ui/fontScale';
import type { IconComponent } from '@/ui/Icon';
import { IconCircle } from '@/ui/IconCircle';
import { Page } from '@/ui/Page';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme';

interface AuthStepProps extends PropsWithChildren {
  icon: IconComponent;
  title: string;
  description: ReactNode;
}

/** The layout of each screen that follows Sign-in. */
export function AuthStep({ icon, title, description, children }: AuthStepProps) {
  const hasLargeText = useHasLargeText();
  return (
    <Page plain>
      <Column gap="xl" style={styles.content}>
        <Column align="center" gap="lg">
          {!hasLargeText && <IconCircle icon={icon} tone="accent" size={72} />}
          <Column gap="sm" style={styles.labels}>
            <Text role="heading" variant="title" align="center">
              {title}
            </Text>
            <Text color="muted" align="center">
              {description}
            </Text>
          </Column>
        </Column>
        {children}
      </Column>
    </Page>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.sm },
  labels: { alignSelf: 'stretch', paddingBottom: spacing.sm },
});
