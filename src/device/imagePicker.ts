import * as ImagePicker from 'expo-image-picker';

import { type PermissionAdapter, toPermissionStatus } from './permission';

export type ImageSource = 'camera' | 'library';

export interface PickedImage {
  uri: string;
  width: number;
  height: number;
  sizeBytes: number | undefined;
}

/** The permission is the camera's: the system's library picker needs none. */
export interface ImagePickerAdapter extends PermissionAdapter {
  /** Resolves to null if the user cancels. */
  pickImage(source: ImageSource): Promise<PickedImage | null>;
}

const OPTIONS: ImagePicker.ImagePickerOptions = { mediaTypes: 'images', quality: 0.85 };

async function pickImage(source: ImageSource): Promise<PickedImage | null> {
  const launchPicker =
    source === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
  const asset = (await launchPicker(OPTIONS)).assets?.[0];
  if (!asset) return null;
  return { uri: asset.uri, width: asset.width, height: asset.height, sizeBytes: asset.fileSize };
}

export function createImagePicker(): ImagePickerAdapter {
  return {
    getPermission: async () => toPermissionStatus(await ImagePicker.getCameraPermissionsAsync()),
    requestPermission: async () =>
      toPermissionStatus(await ImagePicker.requestCameraPermissionsAsync()),
    pickImage,
  };
}
