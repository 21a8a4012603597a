import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useBottomInset } from '@/ui/bottomInset';
import { createStyles, radii, spacing } from '@/ui/theme';

const BUBBLES = [
  { alignSelf: 'flex-start', width: '62%', height: 44 },
  { alignSelf: 'flex-end', width: '74%', height: 66 },
  { alignSelf: 'flex-start', width: '48%', height: 44 },
  { alignSelf: 'flex-end', width: '56%', height: 44 },
] as const;

export function ThreadSkeleton(): ReactElement {
  const styles = useStyles();
  const paddingBottom = useBottomInset();
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[styles.list, { paddingBottom }]}
    >
      {BUBBLES.map((shape, index) => (
        <View key={index} style={[styles.bubble, shape]} />
      ))}
    </View>
  );
}

const useStyles = createStyles((theme) => ({
  list: {
    flex: 1,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
  },
  bubble: { borderRadius: radii.bubble, backgroundColor: theme.colors.skeleton },
}));
