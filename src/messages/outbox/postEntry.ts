import { api } from '@/api/client';
import { getAdapters } from '@/device/adapters';

import type { Message } from '../types';
import { type OutboxEntry, useUploadProgress } from './outboxStore';

export async function postEntry(entry: OutboxEntry): Promise<Message> {
  const { id, threadId, text, image, meeting } = entry;
  const options = { path: { id: threadId }, idempotencyKey: id };
  if (!image) return api.post('/threads/{id}/messages', { ...options, body: { text, meeting } });
  const uri = await getAdapters().imageStore.getImageUri(image.id);
  return api.upload('/threads/{id}/images', {
    ...options,
    // The server determines the format by decoding.
    file: { uri, name: 'image', mimeType: 'application/octet-stream' },
    fields: { text },
    onProgress: (fraction) => useUploadProgress.setState({ [id]: fraction }),
  });
}
