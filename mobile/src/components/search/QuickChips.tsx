import { activeFilters, hasPosition, type FilterName } from '@cantera/domain/search/editing';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useIsWide } from '../../hooks/useIsWide';
import { useSearchTexts } from '../../i18n/search';
import { useSportTexts } from '../../i18n/sport';
import { space } from '../../theme';
import { OptionSheet } from '../form/OptionSheet';
import { Chip } from '../ui/Chip';
import { Row } from '../ui/Layout';
import type { FilterProps } from './filter-props';
import type { FilterSection } from './FilterSheet';
import { useFilterChoices, type ChoiceName } from './useFilterChoices';

interface Props extends FilterProps {
  onOpen: (section: FilterSection) => void;
}

/** A scout's usual filters that are still unset, a tap away. */
export function QuickChips({ onOpen, ...editing }: Props): ReactElement {
  const t = useSearchTexts();
  const sportText = useSportTexts();
  const choices = useFilterChoices(editing);
  // Beside a table they wrap, since a mouse does not scroll sideways.
  const isWide = useIsWide();
  const [choosing, setChoosing] = useState<ChoiceName>();
  const { filters, onChange } = editing;
  const active = activeFilters(filters);
  const isUnset = (...names: FilterName[]): boolean => !names.some((name) => active.includes(name));

  const opener = (label: string, onPress: () => void): ReactElement => (
    <Chip label={label} trailingIcon="chevron-down" onPress={onPress} />
  );
  const chooser = (name: ChoiceName): ReactElement | false =>
    isUnset(name) && opener(choices[name].label, () => setChoosing(name));

  return (
    <View>
      <ScrollView
        horizontal={!isWide}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        <Row wrap={isWide} style={styles.chips}>
          {hasPosition(filters.role) && chooser('position')}
          {isUnset('age') && filters.role !== 'club' && opener(sportText('age'), () => onOpen('age'))}
          {opener(t('area'), () => onOpen('area'))}
          {isUnset('verified') && <Chip label={t('verified')} onPress={() => onChange({ verified: true })} />}
          {chooser('category')}
          {chooser('role')}
        </Row>
      </ScrollView>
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
