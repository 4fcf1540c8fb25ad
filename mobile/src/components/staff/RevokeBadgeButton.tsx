import type { Card } from '@cantera/domain/profiles/replies';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useErrorToast } from '../../hooks/useErrorMessage';
import { useRefreshQueues } from '../../hooks/useStaffQueues';
import { useStaffTexts } from '../../i18n/staff';
import { revokeBadge } from '../../services/verification';
import { flashMessage } from '../../store/overlays';
import { Button } from '../ui/Button';
import { ReasonSheet } from './ReasonSheet';

export function RevokeBadgeButton({ account }: { account: Card }): ReactElement | null {
  const t = useStaffTexts();
  const [asking, setAsking] = useState(false);
  const revocation = useMutation({
    mutationFn: (reason: string) => revokeBadge(account.id, { reason }),
    onSuccess: () => flashMessage({ message: t('revoked'), tone: 'success' }),
    onError: useErrorToast(),
    onSettled: useRefreshQueues(),
  });
  if (!account.verified) return null;
  const question = {
    title: t('askRevoke', { username: account.username }),
    warning: t(account.accountType === 'club' ? 'warnRevokeClub' : 'warnRevoke'),
    confirmLabel: t('revoke'),
    onConfirm: revocation.mutate,
  };
  return (
    <>
      <Button
        compact
        variant="secondary"
        icon="close-circle-outline"
        label={t('revoke')}
        busy={revocation.isPending}
        onPress={() => setAsking(true)}
      />
      <ReasonSheet question={asking && question} onClose={() => setAsking(false)} />
    </>
  );
}
