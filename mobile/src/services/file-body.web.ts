import type { AxiosRequestConfig } from 'axios';
import type { PickedFile } from './picked-file';

export const sizeOf = ({ file }: PickedFile): number => file?.size ?? 0;

/** The part of a PUT that sends a picked file. */
export function fileBody(asset: PickedFile, onProgress?: (fraction: number) => void): AxiosRequestConfig {
  return { data: asset.file, onUploadProgress: ({ progress = 0 }) => onProgress?.(progress) };
}
