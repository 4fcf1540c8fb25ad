import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSignOut } from '../../hooks/useSignOut';
import { useSwitcherTexts } from '../../i18n/switcher';
import { useAccounts, type SavedAccount } from '../../store/accounts';
import { AccountName } from '../profile/AccountName';
import { Avatar } from '../ui/Avatar';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { Panel } from '../ui/Panel';
import { Tag } from '../ui/Tag';

export function SavedAccountList({ onChoose }: { onChoose: (account: SavedAccount) => void }): ReactElement {
  const t = useSwitcherTexts();
  const { saved, activeId } = useAccounts();
  const signOut = useSignOut();
  return (
    <Panel gap="none" style={styles.list}>
      {saved.map((account) => {
        const { userId, username, details = { displayName: username, verified: false } } = account;
        return (
          <ListRow
            key={userId}
            leading={<Avatar account={details} />}
            title={<AccountName account={details} />}
            subtitle={`@${username}`}
            onPress={() => onChoose(account)}
            action={
              <IconButton
                bare
                icon="log-out-outline"
                ink="muted"
                label={t('signOutOf', { username })}
                onPress={() => void signOut(account)}
              />
            }
          >
            {userId === activeId && <Tag tone="success" icon="checkmark" label={t('inUse')} />}
            {account.expired && <Tag tone="warning" label={t('expired')} />}
          </ListRow>
        );
      })}
    </Panel>
  );
}

const styles = StyleSheet.create({ list: { padding: 0, overflow: 'hidden' } });
