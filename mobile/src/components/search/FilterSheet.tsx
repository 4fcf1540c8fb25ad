import {
  changeFilters,
  hasPosition,
  isSameSearch,
  replacing,
  type FilterChanges,
} from '@cantera/domain/search/editing';
import { searchFaults } from '@cantera/domain/search/rules';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';
import { refreshQueries } from '../../hooks/refresh-queries';
import { useLocale } from '../../hooks/useLocale';
import { useMe } from '../../hooks/useMe';
import { useCommonTexts } from '../../i18n/common';
import { useSearchTexts } from '../../i18n/search';
import { useSportTexts } from '../../i18n/sport';
import { queryKeys } from '../../services/query-keys';
import { revealFirstFault } from '../../store/field-faults';
import { Button } from '../ui/Button';
import { Row } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';
import { AgeFields } from './AgeFields';
import { AreaFields } from './AreaFields';
import { BuildFields } from './BuildFields';
import type { FilterProps } from './filter-props';
import { FlagSwitches } from './FlagSwitches';
import { HistoryFields } from './HistoryFields';
import { RoleFields, StandingFields } from './ProfileFields';
import { RegionsField } from './RegionsField';

export type FilterSection = 'all' | 'age' | 'area';

interface Props extends FilterProps {
  section: FilterSection;
  onClose: () => void;
}

function OfferFields(fields: FilterProps): ReactElement {
  const isClub = useMe().accountType === 'club';
  return (
    <>
      {!isClub && <FlagSwitches {...fields} flags={['forMe']} />}
      <RoleFields {...fields} />
      <RegionsField {...fields} />
      <StandingFields {...fields} />
    </>
  );
}

/** Closing the sheet keeps what was chosen too, so a stray tap outside it loses nothing. */
export function FilterSheet({ section, target, filters, onChange, onClose }: Props): ReactElement {
  const t = useSearchTexts();
  const common = useCommonTexts();
  const sportText = useSportTexts();
  const { language } = useLocale();
  const queries = useQueryClient();
  const [draft, setDraft] = useState(filters);
  const [tries, setTries] = useState(0);
  useEffect(() => {
    if (tries > 0) void revealFirstFault();
  }, [tries]);
  const ageFault = searchFaults(draft).ageMax?.[language];
  const error = tries > 0 ? ageFault : undefined;
  const isWhole = section === 'all';
  const fields = {
    target,
    filters: draft,
    onChange: (changes: FilterChanges) => setDraft((current) => changeFilters(current, changes)),
  };
  const close = (): void => {
    const ages = ageFault && { ageMin: filters.ageMin, ageMax: filters.ageMax };
    onChange({ ...replacing(draft), ...ages });
    // Other filters are read anyway. The same ones must not show the results of before.
    if (isSameSearch(draft, filters)) refreshQueries(queries, queryKeys.search, queryKeys.offerLists);
    onClose();
  };

  const footer = (
    <>
      <Notice tone="error" message={isWhole && error ? common('checkFields') : undefined} />
      <Row>
        {isWhole && <Button variant="secondary" label={t('clear')} onPress={() => setDraft({})} />}
        <Button grow label={t('showResults')} onPress={() => (ageFault ? setTries(tries + 1) : close())} />
      </Row>
    </>
  );
  return (
    <Sheet
      title={{ all: t('filters'), age: sportText('age'), area: t('where') }[section]}
      onClose={close}
      footer={footer}
    >
      {target === 'offers' ? (
        <OfferFields {...fields} />
      ) : (
        <>
          {isWhole && <RoleFields {...fields} />}
          {section !== 'area' && draft.role !== 'club' && <AgeFields {...fields} error={error} />}
          {section !== 'age' && <AreaFields {...fields} />}
          {isWhole && <StandingFields {...fields} />}
          {isWhole && hasPosition(draft.role) && <BuildFields {...fields} />}
          {isWhole && <FlagSwitches {...fields} flags={['available', 'relocates', 'verified']} />}
          {isWhole && <HistoryFields {...fields} />}
        </>
      )}
    </Sheet>
  );
}
