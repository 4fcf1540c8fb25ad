import sql from 'sql-template-tag';
import type { Database } from '../common/database/database';
import { keptFromDeletion } from '../common/database/dialect';
import { found, invalid } from '../common/problem';
import type { Viewer } from '../common/viewer';
import { CARD_COLUMNS, restrictionFor, type CardRow, type Restriction } from '../profiles/card-rows';
import { minorProtected } from '../profiles/shield';
import { existsFor } from '../profiles/visibility';
import { watchNoteFor, type WatchNote } from '../profiles/watch-notes';

const NOT_A_PERSON = {
  es: 'Elige a un jugador o a un profesional.',
  en: 'Choose a player or a professional.',
};

/** A person whom the club may watch or invite. */
export async function findProspect(db: Database, club: Viewer, userId: string): Promise<CardRow & WatchNote> {
  const row = found(
    await db.one<CardRow & Restriction & WatchNote>(sql`
      SELECT ${CARD_COLUMNS}, ${restrictionFor(club)}, ${watchNoteFor(club)} FROM profiles p
      WHERE p."userId" = ${userId} AND ${existsFor(club.id, 'p')} ${keptFromDeletion(db, 'p')}`),
  );
  if (row.accountType === 'club') throw invalid({ userId: NOT_A_PERSON });
  if (row.restricted) throw minorProtected();
  return row;
}
