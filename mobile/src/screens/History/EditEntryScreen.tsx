import type { HistoryEntry } from '@cantera/domain/history/replies';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { EntryEditor, type EntryDraft } from '../../components/history/EntryEditor';
import { WaitingScreen } from '../../components/history/WaitingScreen';
import { Screen } from '../../components/layout/Screen';
import { NothingHere } from '../../components/ui/NothingHere';
import { valuesOf } from '../../hooks/useEntryForm';
import { historyQuery } from '../../hooks/useHistory';
import { useKeptDraft } from '../../hooks/useKeptDraft';
import { useCommonTexts } from '../../i18n/common';
import { useEditorTexts } from '../../i18n/history-editor';
import type { ScreenProps } from '../../navigation/types';

const TITLES = { club: 'editClub', trophy: 'editTrophy', qualification: 'editQualification' } as const;

export default function EditEntryScreen({ route: { params } }: ScreenProps<'EditEntry'>): ReactElement {
  const t = useEditorTexts();
  const common = useCommonTexts();
  const history = useQuery(historyQuery);
  const draft = useKeptDraft<EntryDraft>(`history.edit.${params.id}`);
  const listed = history.data?.items.find(({ id }) => id === params.id);
  // The form stays open if another device deletes the entry meanwhile.
  const [lastSeen, setLastSeen] = useState<HistoryEntry>();
  if (listed && listed !== lastSeen) setLastSeen(listed);

  const entry = lastSeen ?? draft?.found?.entry;
  if (!draft || !history.data) return <WaitingScreen title={common('edit')} query={history} />;
  if (!entry)
    return (
      <Screen title={common('edit')}>
        <NothingHere icon="trash-outline" title={t('gone')} />
      </Screen>
    );
  return (
    <EntryEditor
      title={t(TITLES[entry.kind])}
      draft={draft}
      entries={history.data.items}
      fresh={{ entry, values: valuesOf(entry) }}
    />
  );
}
