import type { HistoryEntry, StatLine } from '@cantera/domain/history/replies';
import { latestSeasonOf, seasonFormsOf, seasonOn } from '@cantera/domain/history/seasons';
import { statLinesOf } from '@cantera/domain/history/stat-lines';
import { isSpellAsPlayer } from '@cantera/domain/history/stat-rules';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { SeasonStatsForm } from '../../components/history/SeasonStatsForm';
import { WaitingScreen } from '../../components/history/WaitingScreen';
import { historyQuery, statsQuery, useEntryOwner } from '../../hooks/useHistory';
import { useMe } from '../../hooks/useMe';
import { useCareerTexts } from '../../i18n/career';
import type { ScreenProps } from '../../navigation/types';

interface Props {
  params: ScreenProps<'SeasonStats'>['route']['params'];
  entries: HistoryEntry[];
  lines: StatLine[];
}

function LoadedForm({ params, entries, lines }: Props): ReactElement {
  const { country } = useMe();
  const owner = useEntryOwner();
  const { season = null, spellId = null, sport } = params ?? {};
  // The line as it was opened: saving changes the list before the screen closes.
  const [edited] = useState(() =>
    lines.find((line) => line.sport === sport && line.season === season && line.spellId === spellId),
  );
  const fixed = edited?.season
    ? undefined
    : entries.find(({ id, kind }) => id === spellId && kind === 'club');
  const played =
    owner.accountType === 'player'
      ? undefined
      : entries.find((entry) => isSpellAsPlayer(entry, owner.accountType));
  const from = fixed ?? played;
  return (
    <SeasonStatsForm
      {...owner}
      entries={entries}
      lines={lines}
      fixed={fixed}
      edited={edited}
      sport={edited?.sport ?? from?.sport ?? owner.sport}
      season={
        edited?.season ??
        (from
          ? latestSeasonOf(from, owner.today)
          : seasonOn(owner.today, seasonFormsOf(owner.sport, country)[0]))
      }
    />
  );
}

export default function SeasonStatsScreen({ route: { params } }: ScreenProps<'SeasonStats'>): ReactElement {
  const t = useCareerTexts();
  const stats = useQuery(statsQuery);
  const history = useQuery(historyQuery);
  if (!stats.data || !history.data)
    return <WaitingScreen title={t('stats')} query={stats.data ? history : stats} />;
  return <LoadedForm params={params} entries={history.data.items} lines={statLinesOf(stats.data.items)} />;
}
