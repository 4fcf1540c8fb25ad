import type { Card } from '@cantera/domain/profiles/replies';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import { AccountRow } from '../profile/AccountRow';
import { Column } from '../ui/Layout';
import { ListRow, type ListRowProps } from '../ui/ListRow';
import { Panel } from '../ui/Panel';

interface Props extends Pick<ListRowProps, 'subtitle' | 'onPress'> {
  /** A name alone stands for an account that cannot be opened. */
  card: Card | string;
  children: ReactNode;
}

/** Something to review, under the account that it is about. */
export function AccountPanel({ card, children, ...row }: Props): ReactElement {
  return (
    <Panel gap="none" style={styles.panel}>
      {typeof card === 'string' ? (
        <ListRow icon="person-outline" title={card} />
      ) : (
        <AccountRow card={card} {...row} />
      )}
      <Column style={styles.content}>{children}</Column>
    </Panel>
  );
}

const styles = StyleSheet.create({ panel: { padding: 0 }, content: { padding: space.md } });
