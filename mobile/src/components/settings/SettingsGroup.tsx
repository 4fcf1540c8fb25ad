import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import { Icon } from '../ui/Icon';
import { Column } from '../ui/Layout';
import { ListRow, type ListRowProps } from '../ui/ListRow';
import { Panel } from '../ui/Panel';
import { Text } from '../ui/Text';

export function SettingsGroup({ title, children }: { title?: string; children: ReactNode }): ReactElement {
  return (
    <Column gap="sm">
      {title && (
        <Text variant="label" ink="muted" role="heading" aria-level={2} style={styles.title}>
          {title}
        </Text>
      )}
      <Panel gap="none" style={styles.rows}>
        {children}
      </Panel>
    </Column>
  );
}

/** A row that leads somewhere else. */
export function SettingsLink(row: ListRowProps): ReactElement {
  return <ListRow trailing={<Icon name="chevron-forward" size={18} ink="muted" />} {...row} />;
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: space.md },
  rows: { padding: 0, overflow: 'hidden' },
});
