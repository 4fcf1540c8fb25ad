import type { OwnVerification } from '@cantera/domain/verification/replies';
import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import type { ImagePickerAsset } from 'expo-image-picker';
import { sendPickedFile } from '../services/media';
import { queryKeys } from '../services/query-keys';
import { fetchOwnVerification, requestVerification } from '../services/verification';
import { useShownQuery } from './useShownQuery';

export const useOwnVerification = (): UseQueryResult<OwnVerification> =>
  useShownQuery({ queryKey: queryKeys.verification, queryFn: fetchOwnVerification });

type Submit = (
  document: ImagePickerAsset,
  licenceNumber: string | null | undefined,
  onProgress: (fraction: number) => void,
) => Promise<void>;

export function useRequestVerification(): Submit {
  const queries = useQueryClient();
  return async (document, licenceNumber, onProgress) => {
    const { key } = await sendPickedFile('id_document', document, onProgress);
    const latest = await requestVerification({ docKey: key, licenceNumber });
    await queries.cancelQueries({ queryKey: queryKeys.verification });
    queries.setQueryData<OwnVerification>(queryKeys.verification, (own) => ({
      verified: own?.verified ?? false,
      latest,
    }));
    void queries.invalidateQueries({ queryKey: queryKeys.me });
  };
}
