import { isCancel } from 'axios';
import { useCommonTexts } from '../i18n/common';
import { isNetworkFailure, replyOf } from '../services/refusal';
import { flashMessage } from '../store/overlays';

/** The server's message is shown as it is. */
export function useErrorMessage(): (error: unknown) => string {
  const t = useCommonTexts();
  return (error) => replyOf(error)?.message ?? t(isNetworkFailure(error) ? 'offlineHint' : 'unexpected');
}

/** For a mutation's `onError`. */
export function useErrorToast(): (error: unknown) => void {
  const messageOf = useErrorMessage();
  return (error) => {
    if (!isCancel(error)) flashMessage({ message: messageOf(error), tone: 'error' });
  };
}
