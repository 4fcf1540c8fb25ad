import { RecoveryInput } from '@cantera/domain/accounts/inputs';
import { useRef, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import { EmailField, PasswordField } from '../../components/accounts/CredentialFields';
import { SubmitButton } from '../../components/form/SubmitButton';
import { TextField } from '../../components/form/TextField';
import { Screen } from '../../components/layout/Screen';
import { Text } from '../../components/ui/Text';
import { useAbout } from '../../hooks/useAbout';
import { useForm } from '../../hooks/useForm';
import { useAuthTexts } from '../../i18n/auth';
import { useRecoveryTexts } from '../../i18n/recovery';
import { recoverAccount } from '../../services/recovery';
import { savedAccount } from '../../services/session';
import { useAccounts } from '../../store/accounts';
import { flashMessage } from '../../store/overlays';

export default function RecoverScreen(): ReactElement {
  const t = useRecoveryTexts();
  const auth = useAuthTexts();
  const about = useAbout().data;
  const returningId = useAccounts((accounts) => accounts.returningId ?? null);
  const code = useRef<TextInput>(null);
  const password = useRef<TextInput>(null);
  const form = useForm({
    inputClass: RecoveryInput,
    initialValues: { email: savedAccount(returningId)?.details?.email ?? '', code: '', password: '' },
    onSubmit: async (input) => {
      await recoverAccount(input);
      flashMessage({ message: t('recovered'), tone: 'success' });
    },
  });
  return (
    <Screen scroll title={t('title')}>
      <Text ink="muted">{t('intro')}</Text>
      <EmailField {...form.field('email')} onSubmitEditing={() => code.current?.focus()} />
      <TextField
        {...form.field('code')}
        ref={code}
        label={t('code')}
        autoComplete="off"
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => password.current?.focus()}
      />
      <PasswordField
        {...form.field('password')}
        ref={password}
        label={t('newPassword')}
        hint={auth('passwordHint')}
        autoComplete="new-password"
        returnKeyType="go"
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} label={t('recover')} />
      {about && (
        <Text selectable centered variant="small" ink="muted">
          {about.contactEmail ? t('noCode', { email: about.contactEmail }) : t('noCodeNoContact')}
        </Text>
      )}
    </Screen>
  );
}
