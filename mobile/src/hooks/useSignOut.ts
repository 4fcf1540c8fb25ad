import { useSwitcherTexts } from '../i18n/switcher';
import { signOut } from '../services/session';
import type { SavedAccount } from '../store/accounts';
import { askToConfirm } from '../store/overlays';

/** Asks first, then removes the account from this device. */
export function useSignOut(): (account: SavedAccount) => Promise<void> {
  const t = useSwitcherTexts();
  return async ({ userId, username }) => {
    const question = {
      title: t('signOutTitle', { username }),
      hint: t('signOutHint'),
      confirmLabel: t('signOut'),
      destructive: true,
    };
    if (await askToConfirm(question)) await signOut(userId);
  };
}
