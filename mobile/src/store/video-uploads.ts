import { create } from 'zustand';
import type { PickedVideo } from '../services/media';

export interface VideoUpload {
  video: PickedVideo;
  fraction: number;
  error?: unknown;
}

/** By post. An upload outlives the screen that began it. */
export const useVideoUploads = create<Record<string, VideoUpload | undefined>>(() => ({}));

export const noteUpload = (postId: string, upload: VideoUpload | undefined): void =>
  useVideoUploads.setState({ [postId]: upload });
