import { Image } from 'expo-image';
import { ImageBrokenIcon } from 'phosphor-react-native/src/icons/ImageBroken';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { onSocketConnect } from '@/api/socketEvents';
import { clamp } from '@/ui/clamp';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { createStyles, radii, spacing } from '@/ui/theme';

import { useUploadProgress } from '../outbox/outboxStore';
import { getImageSource } from '../photo/imageSources';
import { useStoredImageUri } from '../photo/useStoredImageUri';
import type { ImageSize } from '../types';
import type { Bubble } from './bubbles';

export const IMAGE_WIDTH = 232;
const MIN_ASPECT_RATIO = 0.75;
const MAX_ASPECT_RATIO = 2.5;

function UploadProgress({ entryId }: { entryId: string }): ReactElement {
  const styles = useStyles();
  const percent = Math.round(100 * useUploadProgress((fractions) => fractions[entryId] ?? 0));
  return (
    <View style={[StyleSheet.absoluteFill, styles.scrim]}>
      <View role="progressbar" aria-label="Uploading" aria-valuenow={percent} style={styles.track}>
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
    </View>
  );
}

export function MessageImage({ bubble, size }: { bubble: Bubble; size: ImageSize }): ReactElement {
  const styles = useStyles();
  const { message, entry } = bubble;
  const storedUri = useStoredImageUri(entry?.image?.id);
  const source = message ? getImageSource(message, 'thumbnailUrl') : { uri: storedUri };
  const [failedUri, setFailedUri] = useState<string>();
  // A download that failed with the network can succeed at the same URL.
  useEffect(() => onSocketConnect(() => setFailedUri(undefined)), []);
  const aspectRatio = clamp(size.width / size.height || 1, MIN_ASPECT_RATIO, MAX_ASPECT_RATIO);
  return (
    <View style={[styles.frame, { aspectRatio }]}>
      {failedUri && failedUri === source?.uri ? (
        <>
          <Icon icon={ImageBrokenIcon} size={32} color="muted" />
          <Text variant="secondary" color="muted" align="center" maxFontSizeMultiplier={1.4}>
            Couldn’t load the photo
          </Text>
        </>
      ) : (
        <Image
          source={source?.uri ? source : undefined}
          accessibilityLabel="Photo"
          style={StyleSheet.absoluteFill}
          onError={() => setFailedUri(source?.uri)}
        />
      )}
      {entry && !entry.failure && <UploadProgress entryId={entry.id} />}
    </View>
  );
}

const useStyles = createStyles((theme) => ({
  frame: {
    gap: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: theme.colors.skeleton,
  },
  scrim: { justifyContent: 'flex-end', padding: spacing.lg, backgroundColor: theme.colors.scrim },
  track: { height: 4, borderRadius: radii.full, backgroundColor: theme.colors.control },
  fill: { height: 4, borderRadius: radii.full, backgroundColor: theme.tones.accent.solid },
}));
