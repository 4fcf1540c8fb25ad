import type { EntryKind } from '@cantera/domain/history/enums';
import type { HistoryEntry } from '@cantera/domain/history/replies';
import { latestSeasonOf, seasonAfter, seasonFormsOf, seasonOn } from '@cantera/domain/history/seasons';
import type { OwnProfile } from '@cantera/domain/profiles/replies';
import type { EntryValues } from '../../hooks/useEntryForm';

interface Start {
  kind: EntryKind;
  /** The spell that a trophy is added to. */
  spellId?: string;
  entries: HistoryEntry[];
  me: OwnProfile;
  today: string;
}

/** A new spell starts where the last one ended, and a new trophy in its spell's last season. */
export function newEntryValues({ kind, spellId, entries, me, today }: Start): EntryValues {
  const blank: EntryValues = {
    kind,
    name: '',
    season: seasonOn(today, seasonFormsOf(me.sport, me.country)[0]),
    endSeason: '',
    current: false,
    categoryCode: null,
    federated: false,
    sport: me.sport,
    note: '',
    spellType: 'team',
    role: null,
    clubId: null,
    club: null,
    result: 'champion',
    spellId: null,
  };
  if (kind === 'club') {
    const last = entries.find(({ spellType }) => spellType === 'team');
    const season = last ? seasonAfter(last, today) : blank.season;
    return { ...blank, season, role: me.proRole, currentBySeason: true };
  }
  if (kind === 'qualification') return { ...blank, season: seasonOn(today, 'year') };
  const spell = entries.find(({ id }) => id === spellId);
  if (!spell) return blank;
  const { sport, categoryCode, club } = spell;
  const season = latestSeasonOf(spell, today);
  return { ...blank, season, sport, categoryCode, club, clubId: club?.id ?? null, spellId: spell.id };
}
