import type { MediaKind } from '@cantera/domain/media/limits';
import type { StoredMedia, UploadTarget } from '@cantera/domain/media/replies';
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  type ImagePickerAsset,
} from 'expo-image-picker';
import { onServer } from './server-address';
import { activeClient } from './session';

export async function pickImage(): Promise<ImagePickerAsset | undefined> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    quality: 0.9,
    // The server cannot decode HEIC.
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
  });
  return assets?.[0];
}

/** Makes the three upload calls. */
export async function uploadMedia(
  kind: MediaKind,
  asset: ImagePickerAsset,
  onProgress?: (fraction: number) => void,
): Promise<StoredMedia> {
  const { http } = activeClient();
  const contentType = asset.mimeType ?? 'image/jpeg';
  // Android may not know the size. The server counts the bytes anyway.
  const { data: target } = await http.post<UploadTarget>('/media/uploads', {
    kind,
    contentType,
    size: asset.fileSize || 1,
  });
  await http.put(onServer(target.uploadUrl), asset.file ?? { uri: asset.uri }, {
    headers: { 'Content-Type': contentType },
    // React Native streams a `{uri}` body from disk, if axios does not turn it into JSON first.
    transformRequest: (body: unknown) => body,
    timeout: 0,
    onUploadProgress: ({ progress = 0 }) => onProgress?.(progress),
  });
  return (await http.post<StoredMedia>(`/media/${target.id}/complete`)).data;
}
