export interface LocalFile {
  uri: string;
  name: string;
  mimeType: string;
}

export interface UploadsAdapter {
  appendFile(formData: FormData, fieldName: string, file: LocalFile): Promise<void>;
}

declare global {
  interface FormData {
    /** React Native's networking layer streams the file at `uri` from disk. */
    append(name: string, value: { uri: string; name: string; type: string }): void;
  }
}

export function createUploads(): UploadsAdapter {
  return {
    async appendFile(formData, fieldName, { uri, name, mimeType }) {
      formData.append(fieldName, { uri, name, type: mimeType });
    },
  };
}
