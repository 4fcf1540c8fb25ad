import type { SavedSearch } from '@cantera/domain/matching/replies';
import { MOST_COUNTED } from '@cantera/domain/search/filters';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { refreshQueries } from '../../hooks/refresh-queries';
import { useErrorToast } from '../../hooks/useErrorMessage';
import { useOpenSavedSearch } from '../../hooks/useSavedSearches';
import { useCommonTexts } from '../../i18n/common';
import { useSavedSearchTexts } from '../../i18n/saved-searches';
import { queryKeys } from '../../services/query-keys';
import { deleteSearch } from '../../services/search';
import { askToConfirm } from '../../store/overlays';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { Tag } from '../ui/Tag';
import { useSearchSummary } from './useSearchSummary';

export function SavedSearchRow({ search }: { search: SavedSearch }): ReactElement {
  const t = useSavedSearchTexts();
  const common = useCommonTexts();
  const queries = useQueryClient();
  const showError = useErrorToast();
  const open = useOpenSavedSearch();
  const { id, target, name, newCount } = search;
  const summary = useSearchSummary(search.query);
  const title = name ?? summary;

  async function remove(): Promise<void> {
    const question = { title: t('deleteTitle'), hint: t('deleteHint', { name: title }) };
    if (!(await askToConfirm({ ...question, confirmLabel: common('delete'), destructive: true }))) return;
    await deleteSearch(id);
    refreshQueries(queries, queryKeys.savedSearches);
  }
  return (
    <ListRow
      unread={newCount > 0}
      icon={target === 'people' ? 'people-outline' : 'megaphone-outline'}
      title={title}
      subtitle={name ? summary : t(target)}
      onPress={() => open(search)}
      action={
        <IconButton
          bare
          icon="trash-outline"
          ink="muted"
          label={t('delete', { name: title })}
          onPress={() => void remove().catch(showError)}
        />
      }
    >
      {newCount > 0 && (
        <Tag tone="accent" label={t(newCount < MOST_COUNTED ? 'news' : 'manyNews', { count: newCount })} />
      )}
    </ListRow>
  );
}
