import { AxiosError, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { File } from 'expo-file-system';
import type { PickedFile } from './picked-file';

/** Read from the file, since Android's picker may give none, or that of the original which it converted. */
export const sizeOf = ({ uri }: PickedFile): number => new File(uri).size;

/**
 * The part of a PUT that sends a picked file. It streams from disk, where React Native's own requests would hold
 * a whole video in memory on iOS. As an adapter, it keeps the account's token, renewal and cancelling.
 */
export function fileBody(asset: PickedFile, onProgress?: (fraction: number) => void): AxiosRequestConfig {
  return {
    adapter: async (config): Promise<AxiosResponse> => {
      const { status, headers, body } = await new File(asset.uri)
        .upload(config.url as string, {
          httpMethod: 'PUT',
          headers: config.headers.toJSON(true) as Record<string, string>,
          signal: config.signal as AbortSignal,
          onProgress: ({ bytesSent, totalBytes }) => onProgress?.(bytesSent / totalBytes),
        })
        .catch((error: unknown) => {
          throw AxiosError.from(error, AxiosError.ERR_NETWORK, config);
        });
      const response = { status, statusText: '', headers, data: body, config };
      if (config.validateStatus?.(status)) return response;
      throw new AxiosError(`Upload refused with status ${status}`, undefined, config, undefined, response);
    },
  };
}
