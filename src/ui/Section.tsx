import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row } from './Flex';
import { Text } from './Text';
import { spacing } from './theme';

export interface SectionProps {
  title?: string;
  detail?: string;
  footer?: string;
  children: ReactNode;
}

export function Section({ title, detail, footer, children }: SectionProps): ReactElement {
  return (
    <Column gap="sm">
      {title ? (
        <Row justify="space-between" gap="sm" wrap style={styles.inset}>
          <Text role="heading" variant="overline" color="muted">
            {title}
          </Text>
          {detail ? (
            <Text variant="secondary" color="muted">
              {detail}
            </Text>
          ) : null}
        </Row>
      ) : null}
      {children}
      {footer ? (
        <Text variant="secondary" color="muted" style={styles.inset}>
          {footer}
        </Text>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({ inset: { paddingHorizontal: spacing.xs } });
