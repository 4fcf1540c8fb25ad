import type { Card } from '@cantera/domain/profiles/replies';
import sql, { type Sql } from 'sql-template-tag';
import type { Viewer } from '../common/viewer';

export interface WatchNote {
  /** Null for someone who is not on the viewer's watch list, and empty for one who is there with no note. */
  watchNote: string | null;
}

/** The select-list column that `watchOf` needs, for a `profiles` row aliased `p`. */
export function watchNoteFor({ id, accountType }: Pick<Viewer, 'id' | 'accountType'>): Sql {
  return accountType === 'club'
    ? sql`(SELECT COALESCE(w.note, '') FROM watches w WHERE w."clubId" = ${id} AND w."userId" = p."userId") AS "watchNote"`
    : sql`NULL AS "watchNote"`;
}

/** What a card adds for the club that watches that person. */
export const watchOf = ({ watchNote }: WatchNote): Pick<Card, 'watched' | 'note'> =>
  watchNote === null ? {} : { watched: true, note: watchNote || null };
