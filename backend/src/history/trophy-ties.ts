import { nameKey } from '@cantera/domain/history/career';
import type { EntryFacts, HistoryEntry } from '@cantera/domain/history/replies';
import { isSpellAtClubOf } from '@cantera/domain/history/won-with';
import type { FieldFaults } from '@cantera/domain/input/check';
import type { StoredEntry } from './entities/stored-entry.entity';
import { isLive, shownName } from './stored-rows';

// A trophy is never confirmed by a club that it was not won with.

const WON_WITH_ANOTHER = {
  es: 'Este título se ganó con otro club. Vincula ese club o cambia «Ganado con».',
  en: 'This trophy was won with another club. Link that club or change "Won with".',
};

function spellOf({ spellId }: EntryFacts, rows: StoredEntry[]): StoredEntry | undefined {
  const spell = spellId ? rows.find(({ id }) => id === spellId) : undefined;
  return spell && { ...spell, name: shownName(spell) };
}

/** A trophy cannot link one club while its spell links another. */
export function tieFaults(trophy: EntryFacts, rows: StoredEntry[]): FieldFaults {
  const spell = spellOf(trophy, rows);
  const clashes = spell?.clubId && isLive(spell) && trophy.clubId && spell.clubId !== trophy.clubId;
  return clashes ? { clubId: WON_WITH_ANOTHER } : {};
}

/** The spell that an edit moves a trophy to, if it is not at the club that the trophy had. */
export function spellElsewhere(
  before: HistoryEntry,
  after: EntryFacts,
  rows: StoredEntry[],
): StoredEntry | undefined {
  const spell = after.spellId === before.spellId ? undefined : spellOf(after, rows);
  return spell && !isSpellAtClubOf(spell, before) ? spell : undefined;
}

/** Whether an edit may have made a spell another club's. */
export const changesClub = (before: EntryFacts, after: EntryFacts): boolean =>
  before.kind === 'club' && (before.clubId !== after.clubId || nameKey(before.name) !== nameKey(after.name));
