import { FACT_FIELDS } from '@cantera/domain/history/changes';
import type { HistoryEntry } from '@cantera/domain/history/replies';
import sql, { empty, type Sql } from 'sql-template-tag';
import { existsFor } from '../profiles/visibility';
import { columnsOf, type RawRow } from '../common/database/rows';
import type { StoredEntry } from './entities/stored-entry.entity';
import { shownName } from './stored-rows';

const FIELDS = ['id', 'confirmation', 'confirmedBy', 'version', ...FACT_FIELDS] as const;
const COLUMNS = columnsOf(
  'e',
  FIELDS.filter((field) => field !== 'spellId'),
);

export type EntryReadRow = Pick<RawRow<StoredEntry>, (typeof FIELDS)[number]> & {
  clubUsername: string | null;
  clubName: string;
  clubVerified: boolean | 0 | 1;
};

/** `SELECT … FROM` for entries, aliased `e`, as a viewer sees them: with no deleted spell and no hidden club. */
export const selectEntries = (viewerId: string, moreColumns: Sql = empty): Sql => sql`
  SELECT ${COLUMNS}, spell.id AS "spellId",
    club.username AS "clubUsername", club."displayName" AS "clubName", club.verified AS "clubVerified" ${moreColumns}
  FROM history_entries e
  LEFT JOIN history_entries spell ON spell.id = e."spellId" AND spell."deletedAt" IS NULL
  LEFT JOIN profiles club ON club."userId" = e."clubId" AND ${existsFor(viewerId, 'club')}`;

/** Field by field, since spreading a row costs ten times as much, and a profile can have 500. */
export function toEntry(row: EntryReadRow): HistoryEntry {
  const { clubId, clubUsername } = row;
  return {
    id: row.id,
    kind: row.kind,
    name: shownName(row),
    season: row.season,
    endSeason: row.endSeason,
    current: Boolean(row.current),
    categoryCode: row.categoryCode,
    role: row.role,
    spellType: row.spellType,
    result: row.result,
    clubId,
    sport: row.sport,
    federated: Boolean(row.federated),
    note: row.note,
    spellId: row.spellId,
    confirmation: row.confirmation,
    confirmedBy: row.confirmedBy,
    club:
      clubId && clubUsername
        ? {
            id: clubId,
            username: clubUsername,
            displayName: row.clubName,
            verified: Boolean(row.clubVerified),
          }
        : null,
    version: row.version,
  };
}
