import { activeFilters, hasPosition, removing, type FilterName } from '@cantera/domain/search/editing';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSearchTexts } from '../../i18n/search';
import { useSportTexts } from '../../i18n/sport';
import { space } from '../../theme';
import { OptionSheet } from '../form/OptionSheet';
import { Chip } from '../ui/Chip';
import { Row } from '../ui/Layout';
import type { FilterProps } from './filter-props';
import type { FilterSection } from './FilterSheet';
import { useFilterChoices, type ChoiceName } from './useFilterChoices';
import { useFilterLabel } from './useFilterLabel';

interface Props extends FilterProps {
  onOpen: (section: FilterSection) => void;
}

/** The usual filters that are still unset, a tap away; under them, every active one, which a tap removes. */
export function FilterChips({ filters, onChange, onOpen }: Props): ReactElement {
  const t = useSearchTexts();
  const sportText = useSportTexts();
  const labelOf = useFilterLabel(filters);
  const choices = useFilterChoices({ filters, onChange });
  const [choosing, setChoosing] = useState<ChoiceName>();
  const active = activeFilters(filters);
  const isUnset = (...names: FilterName[]): boolean => !names.some((name) => active.includes(name));

  const opener = (label: string, onPress: () => void): ReactElement => (
    <Chip label={label} trailingIcon="chevron-down" onPress={onPress} />
  );
  const chooser = (name: ChoiceName): ReactElement | false =>
    isUnset(name) && opener(choices[name].label, () => setChoosing(name));

  return (
    <View>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="handled">
        <Row style={styles.chips}>
          {hasPosition(filters.role) && chooser('position')}
          {isUnset('age') && filters.role !== 'club' && opener(sportText('age'), () => onOpen('age'))}
          {isUnset('region', 'radius') && opener(t('area'), () => onOpen('area'))}
          {isUnset('verified') && <Chip label={t('verified')} onPress={() => onChange({ verified: true })} />}
          {chooser('category')}
          {chooser('role')}
        </Row>
      </ScrollView>
      <Row wrap style={styles.chips}>
        {active.map((name) => (
          <Chip
            key={name}
            selected
            label={labelOf(name)}
            aria-label={t('remove', { filter: labelOf(name) })}
            trailingIcon="close"
            onPress={() => onChange(removing(name))}
          />
        ))}
      </Row>
      {choosing && (
        <OptionSheet
          title={choices[choosing].label}
          options={choices[choosing].options}
          value={null}
          onChoose={choices[choosing].onChange}
          onClose={() => setChoosing(undefined)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ chips: { paddingHorizontal: space.md, rowGap: 0 } });
