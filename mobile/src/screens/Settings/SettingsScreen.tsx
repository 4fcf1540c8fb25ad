import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { Screen } from '../../components/layout/Screen';
import { LanguageRow } from '../../components/settings/LanguageRow';
import { SettingsGroup, SettingsLink } from '../../components/settings/SettingsGroup';
import { ListRow } from '../../components/ui/ListRow';
import { useAbout } from '../../hooks/useAbout';
import { useErrorToast } from '../../hooks/useErrorMessage';
import { useMe } from '../../hooks/useMe';
import { useSignOut } from '../../hooks/useSignOut';
import { useSettingsTexts } from '../../i18n/settings';
import type { ScreenProps } from '../../navigation/types';

export default function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const t = useSettingsTexts();
  const showError = useErrorToast();
  const { id, username, email, accountType } = useMe();
  const isMember = accountType !== 'moderator';
  const contactEmail = useAbout().data?.contactEmail;
  const signOut = useSignOut();

  return (
    <Screen scroll title={t('title')}>
      <SettingsGroup title={t('account')}>
        <SettingsLink
          icon="people-outline"
          title={t('switchAccount')}
          subtitle={`@${username} · ${email}`}
          onPress={() => navigation.navigate('AccountSwitcher')}
        />
        {isMember && (
          <>
            <SettingsLink
              icon="star-outline"
              title={t('subscription')}
              onPress={() => navigation.navigate('Subscription')}
            />
            <SettingsLink
              icon="shield-checkmark-outline"
              title={t('verification')}
              onPress={() => navigation.navigate('Verification')}
            />
            <SettingsLink
              icon="ban-outline"
              title={t('blocked')}
              onPress={() => navigation.navigate('BlockedAccounts')}
            />
          </>
        )}
        <SettingsLink
          icon="key-outline"
          title={t('changePassword')}
          onPress={() => navigation.navigate('ChangePassword')}
        />
        <SettingsLink
          icon="help-buoy-outline"
          title={t('recoveryCode')}
          onPress={() => navigation.navigate('RecoveryCode')}
        />
      </SettingsGroup>
      <SettingsGroup title={t('preferences')}>
        {isMember && (
          <SettingsLink
            icon="notifications-outline"
            title={t('notifications')}
            onPress={() => navigation.navigate('NotificationSettings')}
          />
        )}
        <LanguageRow />
      </SettingsGroup>
      <SettingsGroup title={t('about')}>
        <SettingsLink
          icon="document-text-outline"
          title={t('terms')}
          onPress={() => navigation.navigate('Legal', { page: 'terms' })}
        />
        <SettingsLink
          icon="lock-closed-outline"
          title={t('privacy')}
          onPress={() => navigation.navigate('Legal', { page: 'privacy' })}
        />
        {contactEmail && (
          <SettingsLink
            icon="mail-outline"
            title={t('contact')}
            subtitle={contactEmail}
            onPress={() => void Linking.openURL(`mailto:${contactEmail}`).catch(showError)}
          />
        )}
        <SettingsLink
          icon="information-circle-outline"
          title={t('credits')}
          onPress={() => navigation.navigate('Credits')}
        />
      </SettingsGroup>
      <SettingsGroup>
        <ListRow
          icon="log-out-outline"
          title={t('signOut')}
          onPress={() => void signOut({ userId: id, username })}
        />
        <SettingsLink
          destructive
          icon="trash-outline"
          title={t('deleteAccount')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </SettingsGroup>
    </Screen>
  );
}
