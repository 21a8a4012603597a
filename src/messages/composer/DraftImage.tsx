import { Image } from 'expo-image';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from '@/ui/Flex';
import { IconButton } from '@/ui/IconButton';
import { radii, spacing } from '@/ui/theme';

import { useStoredImageUri } from '../photo/useStoredImageUri';

interface DraftImageProps {
  imageId: string;
  onRemove: () => void;
}

export function DraftImage({ imageId, onRemove }: DraftImageProps): ReactElement {
  const uri = useStoredImageUri(imageId);
  return (
    <Row align="flex-start" style={styles.row}>
      <Image source={uri} accessibilityLabel="Attached photo" style={styles.image} />
      <IconButton icon={XIcon} label="Remove photo" size={28} weight="bold" onPress={onRemove} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { padding: spacing.sm },
  image: { width: 88, height: 88, borderRadius: radii.card },
});
