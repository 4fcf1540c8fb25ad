import { activeFilters, removing, replacing } from '@cantera/domain/search/editing';
import { MOST_COUNTED } from '@cantera/domain/search/filters';
import type { ReactElement, ReactNode } from 'react';
import { useWidening } from '../../hooks/useSearch';
import { useSearchTexts } from '../../i18n/search';
import { Button } from '../ui/Button';
import { NothingHere } from '../ui/NothingHere';
import type { FilterProps } from './filter-props';
import { useFilterLabel } from './useFilterLabel';

type Advice = { hint?: string; action?: { label: string; onPress: () => void } };

interface Props extends FilterProps {
  suggestion?: string;
  /** Further ways out. */
  children?: ReactNode;
}

/** Offers the spelling that would find someone, and the one filter whose removal would find most. */
export function NoResults({ suggestion, children, ...editing }: Props): ReactElement {
  const t = useSearchTexts();
  const { target, onChange } = editing;
  // An empty list of offers has none among the others either, so "For me" is not what is in the way.
  const { forMe, ...filters } = editing.filters;
  const labelOf = useFilterLabel(filters);
  const { data: widening, isLoading } = useWidening(target, filters);

  function widen(): Advice {
    if (isLoading) return {};
    if (widening?.filter) {
      const { filter: name, count } = widening;
      const filter = labelOf(name);
      return {
        hint: t(count < MOST_COUNTED ? `without-${target}` : `withoutMany-${target}`, { filter, count }),
        action: { label: t('remove', { filter }), onPress: () => onChange(removing(name)) },
      };
    }
    if (filters.q) return { hint: t('nameHint') };
    if (activeFilters(filters).length > 1) {
      const removeAll = (): void => onChange(replacing({ forMe }));
      return { hint: t('tooNarrowHint'), action: { label: t('removeAll'), onPress: removeAll } };
    }
    return { hint: t('nothingYetHint') };
  }

  const wider = widen();
  const respell = suggestion && {
    hint: t('didYouMean', { name: suggestion }),
    action: { label: t('searchFor', { name: suggestion }), onPress: () => onChange({ q: suggestion }) },
  };
  return (
    <NothingHere
      icon={target === 'people' ? 'search-outline' : 'megaphone-outline'}
      title={t(`empty-${target}`)}
      {...(respell || wider)}
    >
      {respell && widening?.filter && wider.action && <Button variant="ghost" {...wider.action} />}
      {children}
    </NothingHere>
  );
}
