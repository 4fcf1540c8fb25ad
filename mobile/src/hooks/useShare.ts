import { useSharingTexts } from '../i18n/sharing';
import { openShareSheet, type Shareable } from '../services/share-sheet';
import { flashMessage } from '../store/overlays';
import { useAbout } from './useAbout';
import { useErrorToast } from './useErrorMessage';

/** Call it straight from a tap: a browser opens its share sheet only then. */
export function useShare(): (shareable: Shareable) => void {
  const t = useSharingTexts();
  const showError = useErrorToast();
  return (shareable) =>
    void openShareSheet(shareable).then((outcome) => {
      if (outcome === 'copied')
        flashMessage({ message: t(shareable.isMessage ? 'messageCopied' : 'linkCopied'), tone: 'success' });
    }, showError);
}

/** Shares a ready message that asks a club to sign up. Undefined until the server has said where its links start. */
export function useInviteClub(): ((clubName: string) => void) | undefined {
  const t = useSharingTexts();
  const share = useShare();
  const origin = useAbout().data?.origin;
  if (!origin) return undefined;
  return (club) =>
    share({ text: t('invitation', { club }), url: `${origin}/sign-up?accountType=club`, isMessage: true });
}
