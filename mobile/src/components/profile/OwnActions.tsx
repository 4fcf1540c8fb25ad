import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useMe } from '../../hooks/useMe';
import { useProfileTexts } from '../../i18n/profile';
import { useSharingTexts } from '../../i18n/sharing';
import { OwnShieldNotice } from '../shield/ShieldNotices';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Layout';

export function OwnActions(): ReactElement {
  const t = useProfileTexts();
  const sharing = useSharingTexts();
  const navigation = useNavigation();
  const { accountType } = useMe();
  return (
    <Column gap="sm">
      <Row>
        <Button
          compact
          grow
          icon="create-outline"
          label={t('edit')}
          onPress={() => navigation.navigate('ProfileEdit')}
        />
        <Button
          compact
          grow
          variant="secondary"
          icon="star-outline"
          label={t('myPlan')}
          onPress={() => navigation.navigate('Subscription')}
        />
        <IconButton
          icon="share-social-outline"
          label={sharing('share')}
          onPress={() => navigation.navigate('ShareProfile')}
        />
      </Row>
      {accountType !== 'club' && (
        <Button
          compact
          variant="secondary"
          icon="paper-plane-outline"
          label={t('myApplications')}
          onPress={() => navigation.navigate('MyApplications')}
        />
      )}
      <OwnShieldNotice />
    </Column>
  );
}
