import { PasswordChange } from '@cantera/domain/accounts/inputs';
import type { ReactElement } from 'react';
import { PasswordField } from '../../components/accounts/CredentialFields';
import { SubmitButton } from '../../components/form/SubmitButton';
import { Screen } from '../../components/layout/Screen';
import { useForm } from '../../hooks/useForm';
import { useCommonTexts } from '../../i18n/common';
import { useSettingsTexts } from '../../i18n/settings';
import type { ScreenProps } from '../../navigation/types';
import { changePassword } from '../../services/own-account';
import { flashMessage } from '../../store/overlays';

export default function ChangePasswordScreen({ navigation }: ScreenProps<'ChangePassword'>): ReactElement {
  const t = useSettingsTexts();
  const common = useCommonTexts();
  const form = useForm({
    inputClass: PasswordChange,
    initialValues: { currentPassword: '', newPassword: '' },
    onSubmit: async (change) => {
      await changePassword(change);
      flashMessage({ message: t('passwordChanged') });
      navigation.goBack();
    },
  });
  return (
    <Screen scroll title={t('changePassword')} footer={<SubmitButton form={form} label={common('save')} />}>
      <PasswordField
        label={t('currentPassword')}
        autoComplete="current-password"
        {...form.field('currentPassword')}
      />
      <PasswordField
        label={t('newPassword')}
        hint={t('newPasswordHint')}
        autoComplete="new-password"
        onSubmitEditing={form.submit}
        {...form.field('newPassword')}
      />
    </Screen>
  );
}
