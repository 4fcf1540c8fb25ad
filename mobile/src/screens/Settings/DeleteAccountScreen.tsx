import { PasswordInput } from '@cantera/domain/accounts/inputs';
import type { ReactElement } from 'react';
import { PasswordField } from '../../components/accounts/CredentialFields';
import { Screen } from '../../components/layout/Screen';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { Panel } from '../../components/ui/Panel';
import { Text } from '../../components/ui/Text';
import { useForm } from '../../hooks/useForm';
import { useMe } from '../../hooks/useMe';
import { useSettingsTexts } from '../../i18n/settings';
import { deleteAccount } from '../../services/own-account';
import { flashMessage } from '../../store/overlays';

export default function DeleteAccountScreen(): ReactElement {
  const t = useSettingsTexts();
  const { id, username } = useMe();
  const form = useForm({
    inputClass: PasswordInput,
    initialValues: { password: '' },
    onSubmit: async (input) => {
      await deleteAccount(id, input);
      flashMessage({ message: t('deleted') });
    },
  });
  const footer = (
    <>
      <Notice tone="error" message={form.failure} />
      <Button variant="danger" label={t('confirmDeletion')} busy={form.submitting} onPress={form.submit} />
    </>
  );
  return (
    <Screen scroll title={t('deleteAccount')} footer={footer}>
      <Notice tone="warning" icon="warning" message={t('deleteWarning', { username })} />
      {(['deleteNow', 'deleteLater'] as const).map((step) => (
        <Panel key={step} gap="xs" title={t(step)}>
          <Text variant="small" ink="muted">
            {t(`${step}Hint`)}
          </Text>
        </Panel>
      ))}
      <PasswordField autoComplete="current-password" {...form.field('password')} />
    </Screen>
  );
}
