const BYTES_PER_KB = 1024;
const BYTES_PER_MB = 1024 * BYTES_PER_KB;

export const MAX_UPLOAD_SIZE_BYTES = 10 * BYTES_PER_MB;

/** "640 KB" or "2.1 MB". */
export function formatFileSize(sizeBytes: number): string {
  return sizeBytes < BYTES_PER_MB
    ? `${Math.ceil(sizeBytes / BYTES_PER_KB)} KB`
    : `${(sizeBytes / BYTES_PER_MB).toFixed(1)} MB`;
}
