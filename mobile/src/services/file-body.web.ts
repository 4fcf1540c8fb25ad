import type { AxiosRequestConfig } from 'axios';
import type { ImagePickerAsset } from 'expo-image-picker';

/** The part of a PUT that sends a picked file. */
export function fileBody(
  asset: ImagePickerAsset,
  onProgress?: (fraction: number) => void,
): AxiosRequestConfig {
  return { data: asset.file, onUploadProgress: ({ progress = 0 }) => onProgress?.(progress) };
}
