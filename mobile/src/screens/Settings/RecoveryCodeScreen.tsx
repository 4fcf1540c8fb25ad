import { PasswordInput } from '@cantera/domain/accounts/inputs';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { PasswordField } from '../../components/accounts/CredentialFields';
import { SubmitButton } from '../../components/form/SubmitButton';
import { Screen } from '../../components/layout/Screen';
import { Button } from '../../components/ui/Button';
import { Row } from '../../components/ui/Layout';
import { Notice } from '../../components/ui/Notice';
import { Panel } from '../../components/ui/Panel';
import { Text } from '../../components/ui/Text';
import { useErrorToast } from '../../hooks/useErrorMessage';
import { useForm } from '../../hooks/useForm';
import { useMe } from '../../hooks/useMe';
import { useRecoveryTexts } from '../../i18n/recovery';
import { copyText } from '../../services/clipboard';
import { makeRecoveryCode } from '../../services/recovery';
import { offerFile } from '../../services/text-file';
import { flashMessage } from '../../store/overlays';

function NewCode({ code }: { code: string }): ReactElement {
  const t = useRecoveryTexts();
  const navigation = useNavigation();
  const { username } = useMe();
  const showError = useErrorToast();
  const copy = (): void =>
    void copyText(code).then(() => flashMessage({ message: t('copied'), tone: 'success' }), showError);
  const save = (): void =>
    void offerFile(`cantera-${username}`, 'txt', `${t('file', { username })}\n${code}\n`).catch(showError);
  return (
    <Screen scroll title={t('code')} footer={<Button label={t('kept')} onPress={navigation.goBack} />}>
      <Notice announced tone="warning" icon="key-outline" message={t('keep')} />
      <Panel>
        <Text selectable centered variant="heading">
          {code}
        </Text>
        <Row>
          <Button compact grow variant="secondary" icon="copy-outline" label={t('copy')} onPress={copy} />
          <Button compact grow variant="secondary" icon="download-outline" label={t('save')} onPress={save} />
        </Row>
      </Panel>
      <Text variant="small" ink="muted">
        {t('rules')}
      </Text>
    </Screen>
  );
}

/** The code lives only in this screen's state, and never in the query cache, which is stored. */
export default function RecoveryCodeScreen(): ReactElement {
  const t = useRecoveryTexts();
  const [code, setCode] = useState<string>();
  const form = useForm({
    inputClass: PasswordInput,
    initialValues: { password: '' },
    onSubmit: async (input) => setCode((await makeRecoveryCode(input)).code),
  });
  if (code) return <NewCode code={code} />;
  return (
    <Screen scroll title={t('code')} footer={<SubmitButton form={form} label={t('make')} />}>
      <Text>{t('why')}</Text>
      <Text variant="small" ink="muted">
        {t('rules')}
      </Text>
      <PasswordField
        autoComplete="current-password"
        onSubmitEditing={form.submit}
        {...form.field('password')}
      />
    </Screen>
  );
}
