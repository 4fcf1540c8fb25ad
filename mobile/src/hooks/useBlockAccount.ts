import type { Card, RestrictedCard } from '@cantera/domain/profiles/replies';
import { useQueryClient } from '@tanstack/react-query';
import { usePostTexts } from '../i18n/posts';
import { fetchBlocked, setBlocked } from '../services/network';
import { queryKeys } from '../services/query-keys';
import { askToConfirm, flashMessage } from '../store/overlays';
import { useErrorToast } from './useErrorMessage';
import { usePages, type Pages } from './usePages';

export const useBlockedAccounts = (): Pages<Card | RestrictedCard> =>
  usePages(queryKeys.blocked, fetchBlocked);

export function useSetBlocked(): (userId: string, blocked: boolean) => Promise<void> {
  const queries = useQueryClient();
  return async (userId, blocked) => {
    await setBlocked(userId, blocked);
    // A block changes what every list and count shows.
    void queries.invalidateQueries();
  };
}

/** Asks first, then blocks. Resolves to whether the account was blocked. */
export function useBlockAccount(): (account: Pick<Card, 'id' | 'displayName'>) => Promise<boolean> {
  const t = usePostTexts();
  const changeBlock = useSetBlocked();
  const showError = useErrorToast();
  return async ({ id, displayName }) => {
    const question = {
      title: t('blockQuestion', { name: displayName }),
      hint: t('blockHint'),
      confirmLabel: t('block'),
      destructive: true,
    };
    if (!(await askToConfirm(question))) return false;
    try {
      await changeBlock(id, true);
      flashMessage({ message: t('blocked'), tone: 'success' });
      return true;
    } catch (error) {
      showError(error);
      return false;
    }
  };
}
