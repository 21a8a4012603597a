import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from './Text';
import { createStyles, radii, spacing } from './theme';

const MAX_COUNT = 99;

export function Badge({ count }: { count: number }): ReactElement | null {
  const styles = useStyles();
  if (count <= 0) return null;
  return (
    <View style={styles.badge}>
      <Text variant="micro" color="onSolid" maxFontSizeMultiplier={1.3} numberOfLines={1}>
        {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
      </Text>
    </View>
  );
}

const useStyles = createStyles((theme) => ({
  badge: {
    minWidth: 18,
    minHeight: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: theme.tones.accent.solid,
  },
}));
