import { DELETED_KEPT } from '@cantera/domain/history/limits';
import type { DeletedEntry } from '@cantera/domain/history/replies';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { Emblem } from '../../components/history/Emblem';
import { EntrySummary } from '../../components/history/EntrySummary';
import { Screen } from '../../components/layout/Screen';
import { Button } from '../../components/ui/Button';
import { Column, Row } from '../../components/ui/Layout';
import { Loaded } from '../../components/ui/Loaded';
import { NothingHere } from '../../components/ui/NothingHere';
import { Panel } from '../../components/ui/Panel';
import { Text } from '../../components/ui/Text';
import { useDates } from '../../hooks/useDates';
import { useErrorToast } from '../../hooks/useErrorMessage';
import { deletedQuery, useHistoryCache } from '../../hooks/useHistory';
import { useMe } from '../../hooks/useMe';
import { useShownQuery } from '../../hooks/useShownQuery';
import { useEditorTexts } from '../../i18n/history-editor';
import { undoDelete } from '../../services/history';
import { flashMessage } from '../../store/overlays';
import { space } from '../../theme';

function DeletedRow({ entry }: { entry: DeletedEntry }): ReactElement {
  const t = useEditorTexts();
  const { ago } = useDates();
  const queries = useQueryClient();
  const cache = useHistoryCache();
  const restore = useMutation({
    mutationFn: () => undoDelete(entry.id),
    onSuccess: (restored) => {
      queries.setQueryData(
        deletedQuery.queryKey,
        (list) => list && { items: list.items.filter(({ id }) => id !== entry.id) },
      );
      cache.put(restored);
      flashMessage({ message: t('broughtBack', { name: entry.name }) });
    },
    onError: useErrorToast(),
  });
  return (
    <Panel gap="sm">
      <Row gap="md">
        <Emblem entry={entry} />
        <EntrySummary entry={entry} profileSport={useMe().sport} />
      </Row>
      <Row>
        <Column grow>
          <Text variant="caption" ink="muted">
            {t('deletedWhen', { when: ago(entry.deletedAt) })}
          </Text>
        </Column>
        <Button
          compact
          variant="secondary"
          icon="arrow-undo-outline"
          label={t('bringBack')}
          aria-label={t('bringBackNamed', { name: entry.name })}
          busy={restore.isPending}
          onPress={() => restore.mutate()}
        />
      </Row>
    </Panel>
  );
}

export default function DeletedEntriesScreen(): ReactElement {
  const t = useEditorTexts();
  const deleted = useShownQuery(deletedQuery);
  const hint = t('deletedHint', { count: DELETED_KEPT });
  return (
    <Screen title={t('deletedEntries')}>
      <Loaded query={deleted}>
        {({ items }) =>
          items.length === 0 ? (
            <NothingHere icon="trash-outline" title={t('noneDeleted')} hint={hint} />
          ) : (
            <FlatList
              data={items}
              contentContainerStyle={styles.list}
              ListHeaderComponent={
                <Text variant="small" ink="muted">
                  {hint}
                </Text>
              }
              renderItem={({ item }) => <DeletedRow entry={item} />}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { padding: space.md, gap: 12 } });
