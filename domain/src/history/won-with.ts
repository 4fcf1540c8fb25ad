import { nameKey } from './career';
import type { EntryFacts, HistoryEntry } from './replies';

/**
 * Whether a spell is at the club that a trophy is linked to or was confirmed by.
 * A spell with no linked club is told by its name.
 */
export function isSpellAtClubOf(
  spell: Pick<EntryFacts, 'clubId' | 'name'>,
  trophy: Pick<HistoryEntry, 'clubId' | 'club'> & Partial<Pick<HistoryEntry, 'confirmedBy'>>,
): boolean {
  if (spell.clubId) return spell.clubId === trophy.clubId;
  const clubName = trophy.confirmedBy ?? trophy.club?.displayName;
  return clubName !== undefined && nameKey(clubName) === nameKey(spell.name);
}
