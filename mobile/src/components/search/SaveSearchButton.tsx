import { SavedSearchInput } from '@cantera/domain/matching/inputs';
import { SEARCH_NAME_MAX } from '@cantera/domain/matching/limits';
import { isSameSearch } from '@cantera/domain/search/editing';
import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { refreshQueries } from '../../hooks/refresh-queries';
import { useForm } from '../../hooks/useForm';
import { useSavedSearches } from '../../hooks/useSavedSearches';
import { useCommonTexts } from '../../i18n/common';
import { useSavedSearchTexts } from '../../i18n/saved-searches';
import { queryKeys } from '../../services/query-keys';
import { saveSearch } from '../../services/search';
import { flashMessage } from '../../store/overlays';
import { FormSheet } from '../form/FormSheet';
import { TextField } from '../form/TextField';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import type { FilterProps } from './filter-props';
import { useSearchSummary } from './useSearchSummary';

function SaveSearchSheet({ target, filters, onClose }: FilterProps & { onClose: () => void }): ReactElement {
  const t = useSavedSearchTexts();
  const common = useCommonTexts();
  const queries = useQueryClient();
  const form = useForm({
    inputClass: SavedSearchInput,
    initialValues: { target, query: filters, name: '' },
    onSubmit: async (input) => {
      await saveSearch(input);
      refreshQueries(queries, queryKeys.savedSearches);
      flashMessage({ message: t('savedToast') });
      onClose();
    },
  });
  return (
    <FormSheet title={t('save')} form={form} submitLabel={common('save')} onClose={onClose}>
      <Text variant="strong">{useSearchSummary(filters)}</Text>
      <TextField optional label={t('name')} maxLength={SEARCH_NAME_MAX} {...form.field('name')} />
      <Notice icon="notifications-outline" message={t(`promise-${target}`)} />
    </FormSheet>
  );
}

/** Once this search is saved, it says so and leads to the list. */
export function SaveSearchButton(editing: FilterProps): ReactElement {
  const t = useSavedSearchTexts();
  const navigation = useNavigation();
  const [saving, setSaving] = useState(false);
  const isSaved = useSavedSearches().data?.pages[0]?.items.some(
    ({ target, query }) => target === editing.target && isSameSearch(query, editing.filters),
  );
  return (
    <>
      <Button
        compact
        variant="ghost"
        icon={isSaved ? 'checkmark' : 'albums-outline'}
        label={t(isSaved ? 'isSaved' : 'save')}
        onPress={() => (isSaved ? navigation.navigate('SavedSearches') : setSaving(true))}
      />
      {saving && <SaveSearchSheet {...editing} onClose={() => setSaving(false)} />}
    </>
  );
}
