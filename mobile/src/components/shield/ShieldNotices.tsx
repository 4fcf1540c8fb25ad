import { ADULT_AGE } from '@cantera/domain/profiles/age';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useMe } from '../../hooks/useMe';
import { useShieldTexts } from '../../i18n/shield';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

/** Tells a shielded player who can see them. */
export function OwnShieldNotice(): ReactElement | null {
  const t = useShieldTexts();
  const { accountType, age } = useMe();
  if (accountType !== 'player' || (age ?? 0) >= ADULT_AGE) return null;
  return <Notice icon="lock-closed-outline" message={t(age === undefined ? 'ownUndated' : 'own')} />;
}

/** Stands in for the message bar of an outsider's chat with a minor. */
export function ShieldedChatNotice(): ReactElement {
  const t = useShieldTexts();
  const navigation = useNavigation();
  const isClub = useMe().accountType === 'club';
  return (
    <Notice icon="lock-closed-outline" message={t(isClub ? 'chatForClub' : 'chatForPerson')}>
      {isClub && (
        <Button
          compact
          variant="secondary"
          label={t('getVerified')}
          onPress={() => navigation.navigate('Verification')}
        />
      )}
    </Notice>
  );
}
