import { ENTRY_KINDS } from '@cantera/domain/history/enums';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { EntryEditor, type EntryDraft } from '../../components/history/EntryEditor';
import { newEntryValues } from '../../components/history/new-entry';
import { WaitingScreen } from '../../components/history/WaitingScreen';
import { historyQuery, useEntryOwner } from '../../hooks/useHistory';
import { useKeptDraft } from '../../hooks/useKeptDraft';
import { useMe } from '../../hooks/useMe';
import { useCareerTexts } from '../../i18n/career';
import type { ScreenProps } from '../../navigation/types';

const TITLES = { club: 'addClub', trophy: 'addTrophy', qualification: 'addQualification' } as const;

export default function NewEntryScreen({ route: { params } }: ScreenProps<'NewEntry'>): ReactElement {
  const t = useCareerTexts();
  const me = useMe();
  const { today } = useEntryOwner();
  const kind = (me.accountType !== 'club' && ENTRY_KINDS.find((each) => each === params.kind)) || 'trophy';
  const { spellId } = params;
  const history = useQuery(historyQuery);
  const draft = useKeptDraft<EntryDraft>(`history.new.${spellId ?? kind}`);
  const title = t(TITLES[kind]);
  // Without a connection the list cannot suggest a season, but typing can go on.
  const entries = history.data?.items ?? (history.isPaused || history.isError ? [] : undefined);
  if (!draft || !entries) return <WaitingScreen title={title} query={history} />;
  return (
    <EntryEditor
      title={title}
      draft={draft}
      entries={entries}
      fresh={{ values: newEntryValues({ kind, spellId, entries, me, today }) }}
    />
  );
}
