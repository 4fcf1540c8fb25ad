import { removing } from '@cantera/domain/search/editing';
import { MOST_REGIONS, regionsIn } from '@cantera/domain/search/filters';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useCatalogOptions } from '../../hooks/useCatalogOptions';
import { useMe } from '../../hooks/useMe';
import { useSearchTexts } from '../../i18n/search';
import { space } from '../../theme';
import { Field } from '../form/Field';
import { OptionSheet } from '../form/OptionSheet';
import { Chip } from '../ui/Chip';
import { Row } from '../ui/Layout';
import { RegionChips } from './ActiveChips';
import type { FilterProps } from './filter-props';

export function RegionsField(editing: FilterProps): ReactElement {
  const t = useSearchTexts();
  const options = useCatalogOptions();
  const { country } = useMe();
  const [adding, setAdding] = useState(false);
  const chosen = regionsIn(editing.filters.region);
  const others = [...options.regions(country), ...options.regions(country === 'ES' ? 'MX' : 'ES')].filter(
    ({ value }) => !chosen.includes(value),
  );
  const isFull = chosen.length >= MOST_REGIONS;
  return (
    <Field label={t('regions')} hint={isFull ? t('mostRegions', { count: MOST_REGIONS }) : undefined}>
      <Row wrap gap="none" style={styles.chips}>
        <RegionChips {...editing} />
        {!isFull && <Chip icon="add" label={t('addRegion')} onPress={() => setAdding(true)} />}
      </Row>
      {adding && (
        <OptionSheet
          title={t('addRegion')}
          options={others}
          value={null}
          onChoose={(code) => editing.onChange({ ...removing('radius'), region: [...chosen, code].join() })}
          onClose={() => setAdding(false)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({ chips: { columnGap: space.sm } });
