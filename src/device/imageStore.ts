import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

/** Keeps unsent images across restarts. A picker's own file is in a cache that can be purged. */
export interface ImageStoreAdapter {
  saveImage(imageId: string, sourceUri: string): Promise<void>;
  /** The URI can change between launches, so only the ID may be persisted. */
  getImageUri(imageId: string): Promise<string>;
  deleteImage(imageId: string): Promise<void>;
  /** Also erases the downloaded images. */
  clear(): Promise<void>;
}

export function createImageStore(): ImageStoreAdapter {
  const directory = new Directory(Paths.document, 'unsent-images');
  return {
    async saveImage(imageId, sourceUri) {
      directory.create({ idempotent: true });
      await new File(sourceUri).move(new File(directory, imageId));
    },
    getImageUri: async (imageId) => new File(directory, imageId).uri,
    async deleteImage(imageId) {
      const file = new File(directory, imageId);
      if (file.exists) file.delete();
    },
    async clear() {
      if (directory.exists) directory.delete();
      await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
    },
  };
}
