import type { ImageSource } from 'expo-image';

import type { Message } from '../types';

/** A signed URL changes every few hours, so the message ID keys the image cache. */
export function getImageSource(
  message: Message,
  field: 'imageUrl' | 'thumbnailUrl',
): ImageSource | undefined {
  const uri = message[field];
  return uri ? { uri, cacheKey: `${message.id}:${field}` } : undefined;
}
