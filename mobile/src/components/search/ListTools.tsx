import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import { Row } from '../ui/Layout';
import type { FilterProps } from './filter-props';
import { SaveSearchButton } from './SaveSearchButton';
import { SortButton } from './SortButton';

export function ListTools(editing: FilterProps): ReactElement {
  return (
    <Row wrap gap="none" style={styles.tools}>
      <SortButton {...editing} />
      <SaveSearchButton {...editing} />
    </Row>
  );
}

const styles = StyleSheet.create({ tools: { justifyContent: 'space-between', paddingHorizontal: space.xs } });
