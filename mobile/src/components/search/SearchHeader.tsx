import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMe } from '../../hooks/useMe';
import { palette, space } from '../../theme';
import { OpensLeft } from '../plans/OpensLeft';
import { Column } from '../ui/Layout';
import { ActiveChips } from './ActiveChips';
import type { FilterProps } from './filter-props';
import type { FilterSection } from './FilterSheet';
import { ListTools } from './ListTools';
import { MinorsHint } from './MinorsHint';
import { QuickChips } from './QuickChips';

interface Props extends FilterProps {
  onOpen: (section: FilterSection) => void;
}

/** What lies over the results of a search of people, and scrolls away with them. */
export function SearchHeader({ onOpen, ...editing }: Props): ReactElement {
  const { accountType, verified, usage } = useMe();
  return (
    <View style={styles.header}>
      <ActiveChips {...editing} />
      <QuickChips {...editing} onOpen={onOpen} />
      <ListTools {...editing} />
      {accountType === 'club' && (
        <Column gap="none" style={[styles.notes, verified && usage.openLimit !== null && styles.spaced]}>
          <OpensLeft />
          {!verified && <MinorsHint />}
        </Column>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { borderBottomWidth: StyleSheet.hairlineWidth, borderBottomColor: palette.hairline },
  notes: { paddingHorizontal: space.md },
  spaced: { paddingBottom: space.sm },
});
