import { activeFilters, removing } from '@cantera/domain/search/editing';
import { regionsIn } from '@cantera/domain/search/filters';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useCatalog } from '../../hooks/useCatalog';
import { useSearchTexts } from '../../i18n/search';
import { space } from '../../theme';
import { Chip } from '../ui/Chip';
import { Row } from '../ui/Layout';
import type { FilterProps } from './filter-props';
import { useFilterLabel } from './useFilterLabel';

function RemovableChip({ label, onRemove }: { label: string; onRemove: () => void }): ReactElement {
  const t = useSearchTexts();
  return (
    <Chip
      selected
      label={label}
      aria-label={t('remove', { filter: label })}
      trailingIcon="close"
      onPress={onRemove}
    />
  );
}

export function RegionChips({ filters, onChange }: FilterProps): ReactElement[] {
  const labels = useCatalog();
  const codes = regionsIn(filters.region);
  return codes.map((code) => (
    <RemovableChip
      key={code}
      label={labels.region(code) ?? code}
      onRemove={() => onChange({ region: codes.filter((other) => other !== code).join() })}
    />
  ));
}

/** Every filter in force, which a tap removes. */
export function ActiveChips(editing: FilterProps): ReactElement {
  const labelOf = useFilterLabel(editing.filters);
  return (
    <Row wrap gap="none" style={styles.chips}>
      {activeFilters(editing.filters).map((name) =>
        name === 'region' ? (
          <RegionChips key={name} {...editing} />
        ) : (
          <RemovableChip key={name} label={labelOf(name)} onRemove={() => editing.onChange(removing(name))} />
        ),
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ chips: { paddingHorizontal: space.md, columnGap: space.sm } });
