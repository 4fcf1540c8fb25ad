import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useDates } from '../../hooks/useDates';
import { useErrorToast } from '../../hooks/useErrorMessage';
import { useChangeProfile, useMe } from '../../hooks/useMe';
import { useProfileTexts } from '../../i18n/profile';
import { useVerificationTexts } from '../../i18n/verification';
import { dotted } from '../../utils/text';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

function DocumentAwaited(): ReactElement {
  const t = useVerificationTexts();
  const navigation = useNavigation();
  const birthDate = useMe().birthDate ?? undefined;
  // Asking for the date that the profile already shows withdraws the other.
  const withdrawal = useMutation({ mutationFn: useChangeProfile(), onError: useErrorToast() });
  return (
    <Notice tone="warning" icon="id-card-outline" message={t('proveAgeHint')}>
      <Button
        compact
        variant="secondary"
        label={t('sendDocument')}
        onPress={() => navigation.navigate('Verification')}
      />
      <Button
        compact
        variant="ghost"
        label={t('keepDate')}
        busy={withdrawal.isPending}
        onPress={() => withdrawal.mutate({ birthDate })}
      />
    </Notice>
  );
}

/** Says that a new name or birth date waits for a moderator. */
export function IdentityNotice(): ReactElement | null {
  const t = useProfileTexts();
  const dates = useDates();
  const { accountType, verified, pendingIdentity: { displayName, birthDate, needsDocument } = {} } = useMe();
  const changes = dotted(displayName, birthDate && dates.day(birthDate));
  if (needsDocument) return <DocumentAwaited />;
  if (changes)
    return <Notice tone="warning" icon="time-outline" message={t('pendingIdentity', { changes })} />;
  return verified ? (
    <Notice message={t(accountType === 'club' ? 'clubNameReviewed' : 'identityReviewed')} />
  ) : null;
}
