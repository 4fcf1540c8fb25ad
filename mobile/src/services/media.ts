import type { MediaKind } from '@cantera/domain/media/limits';
import type { StoredMedia, UploadTarget } from '@cantera/domain/media/replies';
import { AxiosError } from 'axios';
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  VideoExportPreset,
  type ImagePickerAsset,
} from 'expo-image-picker';
import { Platform } from 'react-native';
import { eitherSignal } from '../utils/either-signal';
import { fileBody, sizeOf } from './file-body';
import type { PickedFile } from './picked-file';
import { onServer } from './server-address';
import { activeClient } from './session';

export async function pickImage(): Promise<ImagePickerAsset | undefined> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    // The server cannot decode HEIC. Android converts it below full quality, and iOS in this mode.
    quality: 0.9,
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
  });
  return assets?.[0];
}

export interface PickedVideo extends ImagePickerAsset {
  seconds: number;
}

export async function pickVideo(): Promise<PickedVideo | undefined> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'videos',
    // An iPhone records HEVC, which not every browser plays.
    videoExportPreset: VideoExportPreset.H264_1920x1080,
    // Any other mode would have iOS convert the video once more before that.
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
  });
  const asset = assets?.[0];
  if (!asset) return undefined;
  // Phones give milliseconds. Browsers give seconds, or Infinity for a recording with no index.
  const seconds = (asset.duration ?? 0) / (Platform.OS === 'web' ? 1 : 1000);
  return { ...asset, fileSize: sizeOf(asset), seconds: Number.isFinite(seconds) ? seconds : 0 };
}

export async function beginUpload(
  kind: MediaKind,
  asset: ImagePickerAsset,
  signal?: AbortSignal,
): Promise<UploadTarget> {
  const contentType = asset.mimeType || (kind === 'video' ? 'video/mp4' : 'image/jpeg');
  const input = { kind, contentType, size: sizeOf(asset) };
  return (await activeClient().http.post<UploadTarget>('/media/uploads', input, { signal })).data;
}

/** An upload has no time limit, but one that moves no byte for this long has lost its connection. */
const STALLED_MS = 30_000;

async function put(
  path: string,
  file: PickedFile,
  onProgress?: (fraction: number) => void,
  signal?: AbortSignal,
): Promise<void> {
  const stall = new AbortController();
  let watchdog = setTimeout(() => stall.abort(), STALLED_MS);
  try {
    await activeClient().http.request({
      method: 'PUT',
      url: onServer(path),
      headers: { 'Content-Type': 'application/octet-stream' },
      timeout: 0,
      signal: eitherSignal(stall.signal, signal),
      ...fileBody(file, (fraction) => {
        clearTimeout(watchdog);
        watchdog = setTimeout(() => stall.abort(), STALLED_MS);
        onProgress?.(fraction);
      }),
    });
  } catch (error) {
    throw stall.signal.aborted ? new AxiosError('The upload has stalled', AxiosError.ETIMEDOUT) : error;
  } finally {
    clearTimeout(watchdog);
  }
}

/** Goes before the video itself. A clip often starts dark, so the frame is from a second in. */
export async function sendPoster(target: UploadTarget, { uri, seconds }: PickedVideo): Promise<void> {
  const { captureFrame } = await import('./video-frame');
  await put(
    `/api/media/${target.id}/poster`,
    await captureFrame(uri, seconds ? Math.min(1, seconds / 2) : 1),
  );
}

export async function finishUpload(
  target: UploadTarget,
  asset: ImagePickerAsset,
  onProgress?: (fraction: number) => void,
  signal?: AbortSignal,
): Promise<StoredMedia> {
  const { http } = activeClient();
  await put(target.uploadUrl, asset, onProgress, signal);
  // Videos take turns to be checked, so this can outlast the usual timeout.
  return (await http.post<StoredMedia>(`/media/${target.id}/complete`, undefined, { timeout: 0, signal }))
    .data;
}

/** Makes the three upload calls. */
export async function sendPickedFile(
  kind: MediaKind,
  asset: ImagePickerAsset,
  onProgress?: (fraction: number) => void,
  signal?: AbortSignal,
): Promise<StoredMedia> {
  return finishUpload(await beginUpload(kind, asset, signal), asset, onProgress, signal);
}
