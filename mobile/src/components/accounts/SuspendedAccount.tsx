import type { SignInInput } from '@cantera/domain/accounts/inputs';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useAbout } from '../../hooks/useAbout';
import { useErrorToast } from '../../hooks/useErrorMessage';
import { useSuspensionTexts } from '../../i18n/suspension';
import { deleteSuspendedAccount } from '../../services/own-account';
import { askToConfirm, flashMessage } from '../../store/overlays';
import { Button } from '../ui/Button';
import { Panel } from '../ui/Panel';
import { Text } from '../ui/Text';

interface Props {
  /** The server's words, with the moderator's reason. */
  message: string;
  credentials: SignInInput;
  onDeleted: () => void;
}

/** What a suspended account is told at sign-in, and what it can still do. */
export function SuspendedAccount({ message, credentials, onDeleted }: Props): ReactElement {
  const t = useSuspensionTexts();
  const contactEmail = useAbout().data?.contactEmail;
  const deletion = useMutation({
    mutationFn: deleteSuspendedAccount,
    onSuccess: () => {
      flashMessage({ message: t('deleted') });
      onDeleted();
    },
    onError: useErrorToast(),
  });
  const confirm = async (): Promise<void> => {
    const question = { title: t('ask'), hint: t('warning'), confirmLabel: t('delete'), destructive: true };
    if (await askToConfirm(question)) deletion.mutate(credentials);
  };
  return (
    <Panel role="alert" title={t('title')}>
      <Text selectable>{message}</Text>
      {contactEmail && (
        <Text selectable variant="small" ink="muted">
          {t('appeal', { email: contactEmail })}
        </Text>
      )}
      <Button
        compact
        variant="danger"
        label={t('delete')}
        busy={deletion.isPending}
        onPress={() => void confirm()}
      />
    </Panel>
  );
}
