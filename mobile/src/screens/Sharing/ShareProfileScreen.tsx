import { ADULT_AGE } from '@cantera/domain/profiles/age';
import type { ShareLink } from '@cantera/domain/sharing/replies';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { openBrowserAsync } from 'expo-web-browser';
import type { ReactElement } from 'react';
import { Screen } from '../../components/layout/Screen';
import { ProfileHeader } from '../../components/profile/ProfileHeader';
import { Button } from '../../components/ui/Button';
import { Row } from '../../components/ui/Layout';
import { Loaded } from '../../components/ui/Loaded';
import { NothingHere } from '../../components/ui/NothingHere';
import { Panel } from '../../components/ui/Panel';
import { Text } from '../../components/ui/Text';
import { useErrorToast } from '../../hooks/useErrorMessage';
import { useMe } from '../../hooks/useMe';
import { useShare } from '../../hooks/useShare';
import { useShownQuery } from '../../hooks/useShownQuery';
import { useSharingTexts } from '../../i18n/sharing';
import { queryKeys } from '../../services/query-keys';
import { fetchShareLink, makeShareLink, revokeShareLink } from '../../services/sharing';
import { askToConfirm, flashMessage } from '../../store/overlays';

function LinkPanel({ url }: { url: string }): ReactElement {
  const t = useSharingTexts();
  const queries = useQueryClient();
  const showError = useErrorToast();
  const revoking = useMutation({
    mutationFn: revokeShareLink,
    onSuccess: () => {
      queries.setQueryData<ShareLink>(queryKeys.shareLink, { url: null });
      flashMessage({ message: t('revoked') });
    },
    onError: showError,
  });
  const revoke = async (): Promise<void> => {
    const question = {
      title: t('revokeQuestion'),
      hint: t('revokeHint'),
      confirmLabel: t('revoke'),
      destructive: true,
    };
    if (await askToConfirm(question)) revoking.mutate();
  };
  return (
    <Panel gap="sm" title={t('link')}>
      <Text selectable variant="small" ink="accentText">
        {url}
      </Text>
      <Row>
        <Button
          compact
          grow
          variant="secondary"
          label={t('view')}
          onPress={() => void openBrowserAsync(url).catch(showError)}
        />
        <Button
          compact
          grow
          variant="danger"
          label={t('revoke')}
          busy={revoking.isPending}
          onPress={() => void revoke()}
        />
      </Row>
    </Panel>
  );
}

export default function ShareProfileScreen(): ReactElement {
  const t = useSharingTexts();
  const me = useMe();
  const share = useShare();
  const queries = useQueryClient();
  const link = useShownQuery({ queryKey: queryKeys.shareLink, queryFn: fetchShareLink });
  const making = useMutation({
    mutationFn: makeShareLink,
    onSuccess: (made) => queries.setQueryData(queryKeys.shareLink, made),
    onError: useErrorToast(),
  });
  const owner = me.accountType === 'club' ? 'club' : 'person';
  const title = t(`${owner}Title`);

  if (me.accountType === 'player' && (me.age ?? 0) < ADULT_AGE) {
    return (
      <Screen scroll title={title}>
        <NothingHere icon="lock-closed-outline" title={t('adultsOnly')} hint={t('adultsOnlyHint')} />
      </Screen>
    );
  }
  const url = link.data?.url;
  const footer = url ? (
    <Button
      icon="share-social-outline"
      label={t('shareLink')}
      onPress={() => share({ text: t(`${owner}Message`, { name: me.displayName }), url })}
    />
  ) : (
    link.data && <Button label={t('makeLink')} busy={making.isPending} onPress={() => making.mutate()} />
  );
  return (
    <Screen scroll title={title} footer={footer}>
      <Text ink="muted">{t('intro')}</Text>
      <Loaded query={link}>{() => url && <LinkPanel url={url} />}</Loaded>
      <Panel title={t('shown')}>
        <ProfileHeader profile={me} />
        <Text variant="small" ink="muted">
          {t(`${owner}Shown`)}
        </Text>
      </Panel>
      <Panel gap="xs" title={t('hidden')}>
        <Text variant="small" ink="muted">
          {t(`${owner}Hidden`)}
        </Text>
      </Panel>
    </Screen>
  );
}
