import type { ReactElement } from 'react';
import { useDates } from '../../hooks/useDates';
import { useMe } from '../../hooks/useMe';
import { useProfileTexts } from '../../i18n/profile';
import { dotted } from '../../utils/text';
import { Notice } from '../ui/Notice';

/** Tells a verified account that a new name or birth date waits for a moderator. */
export function IdentityNotice(): ReactElement | null {
  const t = useProfileTexts();
  const dates = useDates();
  const { accountType, verified, pendingIdentity: { displayName, birthDate } = {} } = useMe();
  const changes = dotted(displayName, birthDate && dates.day(birthDate));
  if (changes)
    return <Notice tone="warning" icon="time-outline" message={t('pendingIdentity', { changes })} />;
  return verified ? (
    <Notice message={t(accountType === 'club' ? 'clubNameReviewed' : 'identityReviewed')} />
  ) : null;
}
