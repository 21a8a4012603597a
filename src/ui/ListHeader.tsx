import type { ReactElement } from 'react';

import { Row } from './Flex';
import { Text } from './Text';
import { createStyles, spacing } from './theme';

export function ListHeader({ title, detail }: { title: string; detail?: string }): ReactElement {
  return (
    <Row justify="space-between" gap="sm" style={useStyles().header}>
      <Text role="heading" variant="secondaryStrong" color="muted" maxFontSizeMultiplier={1.4}>
        {title}
      </Text>
      {detail ? (
        <Text variant="secondary" color="muted" maxFontSizeMultiplier={1.4}>
          {detail}
        </Text>
      ) : null}
    </Row>
  );
}

const useStyles = createStyles((theme) => ({
  header: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
    backgroundColor: theme.colors.background,
  },
}));
