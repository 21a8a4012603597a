import { randomUUID } from 'expo-crypto';

import { getAdapters } from '@/device/adapters';
import { ensurePermission } from '@/device/ensurePermission';
import type { ImageSource } from '@/device/imagePicker';
import { MAX_UPLOAD_SIZE_BYTES } from '@/format/fileSize';
import { showToast } from '@/ui/toast';

import { updateDraft, useDraftStore } from '../drafts';
import type { StoredImage } from '../types';

const CAMERA_REASON = 'Deskline needs the camera to take photos that you send in messages.';

export function replaceDraftImage(threadId: string, image: StoredImage | undefined): void {
  const previousImage = useDraftStore.getState().drafts[threadId]?.image;
  updateDraft(threadId, { image });
  if (previousImage) void getAdapters().imageStore.deleteImage(previousImage.id);
}

export async function attachImage(threadId: string, source: ImageSource): Promise<void> {
  const { imagePicker, imageStore } = getAdapters();
  if (source === 'camera' && !(await ensurePermission('camera', imagePicker, CAMERA_REASON)))
    return;
  try {
    const image = await imagePicker.pickImage(source);
    if (!image) return;
    if ((image.sizeBytes ?? 0) > MAX_UPLOAD_SIZE_BYTES) {
      const message = 'This photo is larger than 10 MB. Choose a smaller one.';
      return showToast({ message, tone: 'danger' });
    }
    const id = randomUUID();
    await imageStore.saveImage(id, image.uri);
    replaceDraftImage(threadId, { id, width: image.width, height: image.height });
  } catch (error) {
    console.warn(`Attaching an image from source ${source} failed`, error);
    showToast({ message: "This photo couldn't be attached. Try another one.", tone: 'danger' });
  }
}
