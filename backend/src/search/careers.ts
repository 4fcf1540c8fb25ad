import type { HistoryMark } from '@cantera/domain/search/person-facts';
import sql from 'sql-template-tag';
import type { Database } from '../common/database/database';
import { isOneOf } from '../common/database/lists';
import type { RawRow } from '../common/database/rows';
import type { StoredEntry } from '../history/entities/stored-entry.entity';
import { shownName } from '../history/stored-rows';

/** What search knows of a history entry. */
export interface CareerFact {
  /** Null for a trophy. */
  club: string | null;
  marks: HistoryMark[];
}

type FactRow = RawRow<
  Pick<StoredEntry, 'userId' | 'kind' | 'name' | 'confirmedBy' | 'federated' | 'confirmation' | 'result'>
>;

function toFact(row: FactRow): CareerFact {
  const [isSpell, isConfirmed] = [row.kind === 'club', row.confirmation === 'confirmed'];
  const marks: HistoryMark[] = [];
  if (row.federated) marks.push('federated');
  if (isConfirmed) marks.push('confirmed');
  if (isSpell && row.federated && isConfirmed) marks.push('federatedAndConfirmed');
  if (row.result === 'champion') marks.push('title');
  return { club: isSpell ? shownName(row) : null, marks };
}

export async function careersOf(db: Database, accountIds: string[]): Promise<Map<string, CareerFact[]>> {
  const rows = await db.all<FactRow>(sql`
    SELECT DISTINCT "userId", kind, CASE kind WHEN 'club' THEN name END AS name, "confirmedBy", federated, confirmation, result
    FROM history_entries WHERE ${isOneOf(db, '"userId"', accountIds)} AND "deletedAt" IS NULL`);
  const careers = new Map(accountIds.map((id) => [id, [] as CareerFact[]]));
  for (const row of rows) careers.get(row.userId)?.push(toFact(row));
  return careers;
}
