import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Circle } from '@/ui/Circle';
import { Text } from '@/ui/Text';
import { createStyles, radii, spacing } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

interface RecordButtonProps {
  isRecording: boolean;
  disabled: boolean;
  onPress: () => void;
}

export function RecordButton({ isRecording, ...props }: RecordButtonProps): ReactElement {
  const styles = useStyles();
  const label = isRecording ? 'Stop' : 'Record';
  return (
    <Touchable aria-label={label} haptic style={styles.target} {...props}>
      <Circle size={80} style={styles.ring}>
        <View style={[styles.mark, isRecording && styles.stopMark]} />
      </Circle>
      <Text variant="secondaryStrong" maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles((theme) => ({
  target: { alignItems: 'center', gap: spacing.sm },
  ring: { borderWidth: 3, borderColor: theme.colors.text },
  mark: {
    width: 64,
    height: 64,
    borderRadius: radii.full,
    backgroundColor: theme.tones.danger.solid,
  },
  stopMark: { width: 30, height: 30, borderRadius: spacing.sm },
}));
