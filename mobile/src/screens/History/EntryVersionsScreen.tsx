import { changedFields } from '@cantera/domain/history/changes';
import type { EntryVersion, HistoryEntry } from '@cantera/domain/history/replies';
import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ConflictSheet } from '../../components/history/ConflictSheet';
import { EntrySummary } from '../../components/history/EntrySummary';
import { FactChanges } from '../../components/history/FactChanges';
import { Marks } from '../../components/history/Marks';
import { Screen } from '../../components/layout/Screen';
import { Button } from '../../components/ui/Button';
import { Loaded } from '../../components/ui/Loaded';
import { Notice } from '../../components/ui/Notice';
import { Panel } from '../../components/ui/Panel';
import { useDates } from '../../hooks/useDates';
import { useEntryWrites } from '../../hooks/useEntryWrites';
import { useErrorToast } from '../../hooks/useErrorMessage';
import { historyQuery, useHistoryCache } from '../../hooks/useHistory';
import { useShownQuery } from '../../hooks/useShownQuery';
import { useEditorTexts } from '../../i18n/history-editor';
import type { ScreenProps } from '../../navigation/types';
import { fetchVersions, restoreVersion } from '../../services/history';
import { queryKeys } from '../../services/query-keys';
import { flashMessage } from '../../store/overlays';
import { dotted } from '../../utils/text';

export default function EntryVersionsScreen({
  route: { params },
  navigation,
}: ScreenProps<'EntryVersions'>): ReactElement {
  const t = useEditorTexts();
  const dates = useDates();
  const cache = useHistoryCache();
  const history = useQuery(historyQuery);
  const versions = useShownQuery({
    queryKey: queryKeys.entryVersions(params.id),
    queryFn: () => fetchVersions(params.id),
  });
  const writes = useEntryWrites(() => navigation.goBack());
  const restore = useMutation({
    mutationFn: ({ entry, earlier }: { entry: HistoryEntry; earlier: EntryVersion }) =>
      writes.change(entry, earlier, async (current) => {
        cache.put(await restoreVersion(current, earlier.version));
        flashMessage({ message: t('restored') });
      }),
    onError: useErrorToast(),
  });

  function listOf(entry: HistoryEntry, all: EntryVersion[]): ReactElement {
    const different = all.filter((earlier) => changedFields(entry, earlier).length > 0);
    return (
      <>
        <Panel title={t('currentVersion')} gap="sm">
          <EntrySummary entry={entry}>
            <Marks own entry={entry} />
          </EntrySummary>
        </Panel>
        {different.length === 0 && <Notice message={t('noVersions')} />}
        {different.map((earlier) => (
          <Panel
            key={earlier.version}
            title={dotted(dates.day(earlier.savedAt), dates.time(earlier.savedAt))}
          >
            <FactChanges left={entry} right={earlier} titles={[t('now'), t('then')]} />
            <Button
              compact
              variant="outline"
              icon="arrow-undo"
              label={t('restore')}
              disabled={restore.isPending}
              onPress={() => restore.mutate({ entry, earlier })}
            />
          </Panel>
        ))}
      </>
    );
  }
  return (
    <Screen scroll title={t('versions')}>
      <Loaded query={history}>
        {({ items }) => {
          const entry = items.find(({ id }) => id === params.id);
          return entry ? (
            <Loaded query={versions}>{(list) => listOf(entry, list.items)}</Loaded>
          ) : (
            <Notice message={t('gone')} />
          );
        }}
      </Loaded>
      <ConflictSheet conflict={writes.conflict} />
    </Screen>
  );
}
