import type { ReactElement } from 'react';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useCommonTexts } from '../../i18n/common';
import { probeServer } from '../../services/connectivity';
import { isNetworkFailure, replyOf } from '../../services/refusal';
import { UpgradePrompt } from '../plans/UpgradePrompt';
import { NothingHere } from './NothingHere';

/** A null error means that the request is waiting for a connection. */
export function LoadFailure({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactElement {
  const t = useCommonTexts();
  const message = useErrorMessage()(error);
  const status = replyOf(error)?.statusCode;
  if (status === 402) return <UpgradePrompt message={message} />;
  if (status === 403 || status === 404)
    return <NothingHere icon="eye-off-outline" title={t('unavailable')} hint={message} />;
  if (error && !isNetworkFailure(error)) {
    return (
      <NothingHere
        icon="alert-circle-outline"
        title={t('failed')}
        hint={message}
        action={{ label: t('retry'), onPress: onRetry }}
      />
    );
  }
  const reconnect = (): void => {
    probeServer();
    onRetry();
  };
  return (
    <NothingHere
      icon="cloud-offline-outline"
      title={t('failed')}
      hint={t('offlineHint')}
      action={{ label: t('retry'), onPress: reconnect }}
    />
  );
}
