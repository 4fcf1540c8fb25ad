import type { Card } from '@cantera/domain/profiles/replies';
import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { usePostTexts } from '../i18n/posts';
import { fetchBlocked, setBlocked } from '../services/network';
import { queryKeys } from '../services/query-keys';
import { askToConfirm, flashMessage } from '../store/overlays';
import { useErrorToast } from './useErrorMessage';
import { usePages, type Pages } from './usePages';

export const useBlockedAccounts = (): Pages<Card> => usePages(queryKeys.blocked, fetchBlocked);

export function useSetBlocked(blocked: boolean): UseMutationResult<void, unknown, string> {
  const queries = useQueryClient();
  return useMutation({
    mutationFn: (userId: string) => setBlocked(userId, blocked),
    // A block changes what every list and count shows.
    onSuccess: () => void queries.invalidateQueries(),
    onError: useErrorToast(),
  });
}

/** Asks first, then blocks. Resolves to whether the account was blocked. */
export function useBlockAccount(): (account: Pick<Card, 'id' | 'displayName'>) => Promise<boolean> {
  const t = usePostTexts();
  const { mutateAsync: block } = useSetBlocked(true);
  return async ({ id, displayName }) => {
    const question = {
      title: t('blockQuestion', { name: displayName }),
      hint: t('blockHint'),
      confirmLabel: t('block'),
      destructive: true,
    };
    const blocked =
      (await askToConfirm(question)) &&
      (await block(id).then(
        () => true,
        () => false,
      ));
    if (blocked) flashMessage({ message: t('blocked'), tone: 'success' });
    return blocked;
  };
}
