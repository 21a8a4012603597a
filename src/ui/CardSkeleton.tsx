import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from './Card';
import { Column } from './Flex';
import { createStyles, radii, spacing } from './theme';

const CARD_LINE_WIDTHS = [
  ['58%', '86%', '40%'],
  ['44%', '72%', '52%', '80%', '36%'],
] as const;

/** Stands in for a page of titled cards while it loads. */
export function CardSkeleton(): ReactElement {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.page}>
      {CARD_LINE_WIDTHS.map((widths, cardIndex) => (
        <Column key={cardIndex} gap="md">
          <View style={[styles.line, styles.title]} />
          <Card style={styles.card}>
            {widths.map((width) => (
              <View key={width} style={[styles.line, { width }]} />
            ))}
          </Card>
        </Column>
      ))}
    </View>
  );
}

const useStyles = createStyles((theme) => ({
  page: { flexShrink: 1, overflow: 'hidden', gap: spacing.xxl, padding: spacing.lg },
  card: { gap: spacing.xxl, paddingVertical: spacing.xl },
  line: { height: 14, borderRadius: radii.full, backgroundColor: theme.colors.skeleton },
  title: { width: 96, height: 10, marginTop: spacing.xs, marginLeft: spacing.xs },
}));
