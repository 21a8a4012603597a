import type { UploadsAdapter } from '@/device/uploads';

export function createBrowserUploads(): UploadsAdapter {
  return {
    async appendFile(formData, fieldName, { uri, name, mimeType }) {
      const content = await (await fetch(uri)).blob();
      formData.append(fieldName, new File([content], name, { type: mimeType }));
    },
  };
}
