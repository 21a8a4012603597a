import { createImagePicker, type ImagePickerAdapter } from '@/device/imagePicker';
import type { ImageStoreAdapter } from '@/device/imageStore';

import { createFakePermission } from './permission';

const CACHE_NAME = 'unsent-images';

/** Both sources open the browser's file chooser. */
export function createBrowserImagePicker(): ImagePickerAdapter {
  return { ...createImagePicker(), ...createFakePermission('camera') };
}

export function createBrowserImageStore(): ImageStoreAdapter {
  const openCache = () => caches.open(CACHE_NAME);
  return {
    async saveImage(imageId, sourceUri) {
      const content = await (await fetch(sourceUri)).blob();
      await (await openCache()).put(`/${imageId}`, new Response(content));
    },
    async getImageUri(imageId) {
      const response = await (await openCache()).match(`/${imageId}`);
      if (!response) throw new Error(`No stored image has imageId ${imageId}`);
      return URL.createObjectURL(await response.blob());
    },
    deleteImage: async (imageId) => void (await (await openCache()).delete(`/${imageId}`)),
    clear: async () => void (await caches.delete(CACHE_NAME)),
  };
}
