import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useDates } from '../../hooks/useDates';
import { useMe } from '../../hooks/useMe';
import { useProfileTexts } from '../../i18n/profile';
import { useVerificationTexts } from '../../i18n/verification';
import { dotted } from '../../utils/text';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

/** Says that a new name or birth date waits for a moderator. */
export function IdentityNotice(): ReactElement | null {
  const t = useProfileTexts();
  const verification = useVerificationTexts();
  const navigation = useNavigation();
  const dates = useDates();
  const { accountType, verified, pendingIdentity: { displayName, birthDate, needsDocument } = {} } = useMe();
  const changes = dotted(displayName, birthDate && dates.day(birthDate));
  if (needsDocument) {
    return (
      <Notice tone="warning" icon="id-card-outline" message={verification('proveAgeHint')}>
        <Button
          compact
          variant="secondary"
          label={verification('sendDocument')}
          onPress={() => navigation.navigate('Verification')}
        />
      </Notice>
    );
  }
  if (changes)
    return <Notice tone="warning" icon="time-outline" message={t('pendingIdentity', { changes })} />;
  return verified ? (
    <Notice message={t(accountType === 'club' ? 'clubNameReviewed' : 'identityReviewed')} />
  ) : null;
}
