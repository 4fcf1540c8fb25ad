import { SignInInput } from '@cantera/domain/accounts/inputs';
import { useRef, useState, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import { EmailField, PasswordField } from '../../components/accounts/CredentialFields';
import { DeviceFullNotice } from '../../components/accounts/DeviceFullNotice';
import { SuspendedAccount } from '../../components/accounts/SuspendedAccount';
import { SubmitButton } from '../../components/form/SubmitButton';
import { Screen } from '../../components/layout/Screen';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { useForm } from '../../hooks/useForm';
import { useAuthTexts } from '../../i18n/auth';
import type { ScreenProps } from '../../navigation/types';
import { replyOf } from '../../services/refusal';
import { signIn } from '../../services/session';
import { isFull, useAccounts } from '../../store/accounts';

export default function SignInScreen({ navigation, route }: ScreenProps<'SignIn'>): ReactElement {
  const t = useAuthTexts();
  const returning = useAccounts(({ saved }) => saved.find(({ userId }) => userId === route.params?.userId));
  const full = useAccounts(isFull);
  const password = useRef<TextInput>(null);
  const [suspension, setSuspension] = useState<{ message: string; credentials: SignInInput }>();
  const form = useForm({
    inputClass: SignInInput,
    initialValues: { email: returning?.details?.email ?? '', password: '' },
    onSubmit: async (credentials) => {
      setSuspension(undefined);
      await signIn(credentials).catch((error: unknown) => {
        const reply = replyOf(error);
        if (reply?.code !== 'suspended') throw error;
        setSuspension({ message: reply.message, credentials });
      });
    },
  });

  if (full && !returning) {
    return (
      <Screen scroll title={t('signIn')}>
        <DeviceFullNotice />
      </Screen>
    );
  }
  return (
    <Screen scroll title={t('signIn')}>
      {returning && <Notice tone="warning" message={t('sessionEnded', { username: returning.username })} />}
      {suspension && <SuspendedAccount {...suspension} onDeleted={() => setSuspension(undefined)} />}
      <EmailField
        {...form.field('email')}
        readOnly={full && returning?.details !== undefined}
        onSubmitEditing={() => password.current?.focus()}
      />
      <PasswordField
        {...form.field('password')}
        ref={password}
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} label={t('signIn')} />
      <Button variant="ghost" label={t('forgotten')} onPress={() => navigation.navigate('Recover')} />
      {!returning && (
        <Button variant="ghost" label={t('noAccount')} onPress={() => navigation.replace('SignUp')} />
      )}
    </Screen>
  );
}
