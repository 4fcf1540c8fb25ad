import type { Card, RestrictedCard } from '@cantera/domain/profiles/replies';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Screen } from '../../components/layout/Screen';
import { AccountName } from '../../components/profile/AccountName';
import { Avatar } from '../../components/ui/Avatar';
import { Button } from '../../components/ui/Button';
import { IconButton } from '../../components/ui/IconButton';
import { Row } from '../../components/ui/Layout';
import { NothingHere } from '../../components/ui/NothingHere';
import { ListRow } from '../../components/ui/ListRow';
import { PagedList } from '../../components/ui/PagedList';
import { RowActions, useRowAction } from '../../components/ui/RowActions';
import { useBlockedAccounts, useSetBlocked } from '../../hooks/useBlockAccount';
import { usePostTexts } from '../../i18n/posts';

function BlockedRow({ card }: { card: Card | RestrictedCard }): ReactElement {
  const t = usePostTexts();
  const navigation = useNavigation();
  const setBlocked = useSetBlocked();
  const { run, busy } = useRowAction();
  const unblock = (): void =>
    run(async () => {
      await setBlocked(card.id, false);
      return { message: t('unblocked'), undo: () => setBlocked(card.id, true) };
    });
  return (
    <ListRow
      leading={<Avatar account={card} />}
      title={<AccountName account={card} />}
      subtitle={`@${card.username}`}
      action={
        <RowActions>
          <Row gap="none">
            <IconButton
              bare
              icon="flag-outline"
              label={t('reportName', { name: card.displayName })}
              onPress={() => navigation.navigate('Report', { targetType: 'user', targetId: card.id })}
            />
            <Button
              compact
              variant="secondary"
              label={t('unblock')}
              aria-label={t('unblockName', { name: card.displayName })}
              busy={busy}
              onPress={unblock}
            />
          </Row>
        </RowActions>
      }
    />
  );
}

export default function BlockedAccountsScreen(): ReactElement {
  const t = usePostTexts();
  return (
    <Screen title={t('blockedAccounts')}>
      <PagedList
        query={useBlockedAccounts()}
        renderItem={(card) => <BlockedRow card={card} />}
        empty={<NothingHere icon="ban-outline" title={t('noBlocked')} hint={t('noBlockedHint')} />}
      />
    </Screen>
  );
}
