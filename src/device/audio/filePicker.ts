import { getDocumentAsync } from 'expo-document-picker';

import type { PickedFile } from './types';

export async function pickAudioFile(): Promise<PickedFile | null> {
  // File providers disagree on the MIME type of WAV, so the server's decoder checks the format.
  const [asset] =
    (await getDocumentAsync({ type: 'audio/*', copyToCacheDirectory: true })).assets ?? [];
  if (!asset) return null;
  const { uri, name, mimeType, size } = asset;
  return { uri, name, mimeType: mimeType || 'application/octet-stream', sizeBytes: size };
}
