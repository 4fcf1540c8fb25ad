import { isCancel } from 'axios';
import type { ImagePickerAsset } from 'expo-image-picker';
import { useRef, useState } from 'react';
import { pickImage, sendPickedFile } from '../services/media';
import { isRefusal } from '../services/refusal';
import { useErrorMessage } from './useErrorMessage';

export interface PhotoUpload {
  pick: () => Promise<void>;
  /** Gives up the photo that is on its way. */
  skip: () => void;
  /** Sends the same photo again, after a failure that was not about the photo. */
  retry: (() => void) | undefined;
  /** Undefined unless a photo is on its way. */
  progress: number | undefined;
  failure: string | undefined;
}

export function usePhotoUpload(onUploaded: (url: string) => void): PhotoUpload {
  const messageOf = useErrorMessage();
  const [progress, setProgress] = useState<number>();
  const [failed, setFailed] = useState<{ error: unknown; photo?: ImagePickerAsset }>();
  const upload = useRef<AbortController>(undefined);

  async function send(photo: ImagePickerAsset): Promise<void> {
    const { signal } = (upload.current = new AbortController());
    setFailed(undefined);
    setProgress(0);
    try {
      const { url } = await sendPickedFile(
        'photo',
        photo,
        (sent) => signal.aborted || setProgress(sent),
        signal,
      );
      onUploaded(url);
    } catch (error) {
      if (!isCancel(error)) setFailed({ error, photo: isRefusal(error) ? undefined : photo });
    } finally {
      setProgress(undefined);
    }
  }

  const unsent = failed?.photo;
  return {
    pick: () =>
      pickImage().then(
        (photo) => photo && send(photo),
        (error: unknown) => setFailed({ error }),
      ),
    skip: () => upload.current?.abort(),
    retry: unsent && (() => void send(unsent)),
    progress,
    failure: failed && messageOf(failed.error),
  };
}
