import { DELETED_KEPT } from '@cantera/domain/history/limits';
import type { DeletedEntry } from '@cantera/domain/history/replies';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Emblem } from '../../components/history/Emblem';
import { EntrySummary } from '../../components/history/EntrySummary';
import { Screen } from '../../components/layout/Screen';
import { Button } from '../../components/ui/Button';
import { Column, Row } from '../../components/ui/Layout';
import { NothingHere } from '../../components/ui/NothingHere';
import { PagedList } from '../../components/ui/PagedList';
import { Panel } from '../../components/ui/Panel';
import { RowActions, useRowAction } from '../../components/ui/RowActions';
import { Text } from '../../components/ui/Text';
import { useDates } from '../../hooks/useDates';
import { useDeletedEntries, useHistoryCache } from '../../hooks/useHistory';
import { useMe } from '../../hooks/useMe';
import { useEditorTexts } from '../../i18n/history-editor';
import { undoDelete } from '../../services/history';
import { space } from '../../theme';

function DeletedRow({ entry }: { entry: DeletedEntry }): ReactElement {
  const t = useEditorTexts();
  const { ago } = useDates();
  const cache = useHistoryCache();
  const { run, busy } = useRowAction();
  const restore = (): void =>
    run(async () => {
      cache.put(await undoDelete(entry.id));
      return { message: t('broughtBack', { name: entry.name }) };
    });
  return (
    <Panel gap="sm">
      <Row gap="md">
        <Emblem entry={entry} />
        <EntrySummary entry={entry} profileSport={useMe().sport} />
      </Row>
      <RowActions>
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
            busy={busy}
            onPress={restore}
          />
        </Row>
      </RowActions>
    </Panel>
  );
}

export default function DeletedEntriesScreen(): ReactElement {
  const t = useEditorTexts();
  const deleted = useDeletedEntries();
  const hint = t('deletedHint', { count: DELETED_KEPT });
  return (
    <Screen title={t('deletedEntries')}>
      <PagedList
        spaced
        query={deleted}
        footer={
          <Text variant="small" ink="muted" style={styles.hint}>
            {hint}
          </Text>
        }
        renderItem={(entry) => <DeletedRow entry={entry} />}
        empty={<NothingHere icon="trash-outline" title={t('noneDeleted')} hint={hint} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ hint: { padding: space.md } });
