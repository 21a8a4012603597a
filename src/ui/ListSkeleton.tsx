import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Column, Row } from './Flex';
import { createStyles, radii, spacing } from './theme';

const TITLE_WIDTHS = ['52%', '64%', '44%'] as const;
const SUBTITLE_WIDTHS = ['84%', '72%', '92%', '66%'] as const;

export function ListSkeleton({ rowCount = 8 }: { rowCount?: number }): ReactElement {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.list}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Row key={index} gap="md">
          <View style={[styles.shape, styles.avatar]} />
          <Column flex gap="sm">
            <View
              style={[
                styles.shape,
                styles.title,
                { width: TITLE_WIDTHS[index % TITLE_WIDTHS.length] },
              ]}
            />
            <View
              style={[styles.shape, { width: SUBTITLE_WIDTHS[index % SUBTITLE_WIDTHS.length] }]}
            />
          </Column>
          <View style={[styles.shape, styles.meta]} />
        </Row>
      ))}
    </View>
  );
}

const useStyles = createStyles((theme) => ({
  list: { flexShrink: 1, overflow: 'hidden', gap: spacing.xl, padding: spacing.lg },
  shape: { height: 10, borderRadius: radii.full, backgroundColor: theme.colors.skeleton },
  avatar: { width: 40, height: 40 },
  title: { height: 14 },
  meta: { width: 44, alignSelf: 'flex-start', marginTop: spacing.xs },
}));
