import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatDayAndTime } from '@/format/time';
import { Row } from '@/ui/Flex';
import { Text } from '@/ui/Text';
import { createStyles, spacing } from '@/ui/theme';

export function TimeLabel({ time }: { time: string }): ReactElement {
  const styles = useStyles();
  return (
    <Row gap="md" style={styles.row}>
      <View style={styles.line} />
      <Text variant="captionStrong" color="muted" tabular>
        {formatDayAndTime(time)}
      </Text>
      <View style={styles.line} />
    </Row>
  );
}

const useStyles = createStyles((theme) => ({
  row: { paddingHorizontal: spacing.xs, paddingTop: spacing.xl },
  line: { flex: 1, height: 1, backgroundColor: theme.colors.border },
}));
