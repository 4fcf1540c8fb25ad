import { useState } from 'react';
import { pickImage, sendPickedFile } from '../services/media';
import { useErrorMessage } from './useErrorMessage';

export interface PhotoUpload {
  pick: () => Promise<void>;
  /** Undefined unless a photo is on its way. */
  progress: number | undefined;
  failure: string | undefined;
}

export function usePhotoUpload(onUploaded: (url: string) => void): PhotoUpload {
  const messageOf = useErrorMessage();
  const [progress, setProgress] = useState<number>();
  const [failure, setFailure] = useState<string>();
  const pick = async (): Promise<void> => {
    setFailure(undefined);
    try {
      const photo = await pickImage();
      if (!photo) return;
      setProgress(0);
      const { url } = await sendPickedFile('photo', photo, setProgress);
      onUploaded(url);
    } catch (error) {
      setFailure(messageOf(error));
    } finally {
      setProgress(undefined);
    }
  };
  return { pick, progress, failure };
}
