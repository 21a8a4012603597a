import { useState } from 'react';

import { ApiError } from '@/api/ApiError';
import { refetchAfterLostResponse } from '@/api/queryUpdates';
import { getAdapters } from '@/device/adapters';
import type { PickedFile } from '@/device/audio/types';
import type { LocalFile } from '@/device/uploads';
import { MAX_UPLOAD_SIZE_BYTES } from '@/format/fileSize';
import { getErrorMessage } from '@/ui/errorMessage';
import { showToast } from '@/ui/toast';

interface AudioUploadOptions {
  upload: (file: LocalFile, onProgress: (fraction: number) => void) => Promise<void>;
  /** Asked after a file is picked; resolving to false cancels the upload. */
  confirm?: (file: LocalFile) => Promise<boolean>;
  successMessage: string;
}

interface AudioUpload {
  pickAndUpload: () => Promise<void>;
  /** For example "Uploading 40%"; undefined when idle. */
  progressText: string | undefined;
  errorMessage: string | undefined;
}

const TOO_LARGE_MESSAGE = 'This file is larger than 10 MB. Choose a smaller one.';

export function useAudioUpload(options: AudioUploadOptions): AudioUpload {
  const [progressText, setProgressText] = useState<string>();
  const [errorMessage, setErrorMessage] = useState<string>();

  function showProgress(fraction: number): void {
    setProgressText(fraction < 1 ? `Uploading ${Math.round(fraction * 100)}%` : 'Checking…');
  }

  async function pickAndUpload(): Promise<void> {
    setErrorMessage(undefined);
    const { pickAudioFile, deleteAudioFile } = getAdapters();
    let file: PickedFile | null = null;
    try {
      file = await pickAudioFile();
      if (!file) return;
      // The server would refuse it too, but a phone may report that as a broken connection.
      if ((file.sizeBytes ?? 0) > MAX_UPLOAD_SIZE_BYTES) return setErrorMessage(TOO_LARGE_MESSAGE);
      if (options.confirm && !(await options.confirm(file))) return;
      showProgress(0);
      await options.upload(file, showProgress);
      showToast({ message: options.successMessage });
    } catch (error) {
      const fileError = error instanceof ApiError ? error.fieldErrors.file : undefined;
      setErrorMessage(fileError ?? getErrorMessage(error));
      refetchAfterLostResponse(error);
    } finally {
      setProgressText(undefined);
      if (file) deleteAudioFile(file);
    }
  }

  return { pickAndUpload, progressText, errorMessage };
}
