import { activeFilters, type Filters } from '@cantera/domain/search/editing';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useSearchTexts } from '../../i18n/search';
import { Button } from '../ui/Button';

/** Search starts with filters, which can hide the one person wanted. This looks past them without losing them. */
export function NameElsewhereLink({ filters }: { filters: Filters }): ReactElement | null {
  const t = useSearchTexts();
  const navigation = useNavigation();
  const { q } = filters;
  if (!q || activeFilters(filters).length === 0) return null;
  return (
    <Button
      variant="ghost"
      icon="search"
      label={t('nameElsewhere', { name: q })}
      onPress={() => navigation.dispatch(StackActions.push('Search', { q }))}
    />
  );
}
