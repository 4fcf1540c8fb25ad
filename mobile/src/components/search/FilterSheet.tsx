import { changeFilters, type FilterChanges } from '@cantera/domain/search/editing';
import type { SearchFilters } from '@cantera/domain/search/filters';
import { searchFaults } from '@cantera/domain/search/rules';
import { useState, type ReactElement } from 'react';
import { useLocale } from '../../hooks/useLocale';
import { useCommonTexts } from '../../i18n/common';
import { useSearchTexts } from '../../i18n/search';
import { useSportTexts } from '../../i18n/sport';
import { Button } from '../ui/Button';
import { Row } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';
import { AgeFields } from './AgeFields';
import { AreaFields } from './AreaFields';
import { HistoryFields } from './HistoryFields';
import { RoleFields, StandingFields } from './ProfileFields';

export type FilterSection = 'all' | 'age' | 'area';

interface Props {
  section: FilterSection;
  filters: SearchFilters;
  onDone: (filters: SearchFilters) => void;
}

/** Closing the sheet keeps what was chosen too, so a stray tap outside it loses nothing. */
export function FilterSheet({ section, filters, onDone }: Props): ReactElement {
  const t = useSearchTexts();
  const common = useCommonTexts();
  const sportText = useSportTexts();
  const { language } = useLocale();
  const [draft, setDraft] = useState(filters);
  const [tried, setTried] = useState(false);
  const ageFault = searchFaults(draft).ageMax?.[language];
  const error = tried ? ageFault : undefined;
  const isWhole = section === 'all';
  const fields = {
    filters: draft,
    onChange: (changes: FilterChanges) => setDraft((current) => changeFilters(current, changes)),
  };
  const close = (): void =>
    onDone(ageFault ? changeFilters(draft, { ageMin: filters.ageMin, ageMax: filters.ageMax }) : draft);

  const footer = (
    <>
      <Notice tone="error" message={isWhole && error ? common('checkFields') : undefined} />
      <Row>
        {isWhole && <Button variant="secondary" label={t('clear')} onPress={() => setDraft({})} />}
        <Button grow label={t('showResults')} onPress={() => (ageFault ? setTried(true) : onDone(draft))} />
      </Row>
    </>
  );
  return (
    <Sheet
      title={{ all: t('filters'), age: sportText('age'), area: t('where') }[section]}
      onClose={close}
      footer={footer}
    >
      {isWhole && <RoleFields {...fields} />}
      {section !== 'area' && draft.role !== 'club' && <AgeFields {...fields} error={error} />}
      {section !== 'age' && <AreaFields {...fields} />}
      {isWhole && <StandingFields {...fields} />}
      {isWhole && <HistoryFields {...fields} />}
    </Sheet>
  );
}
