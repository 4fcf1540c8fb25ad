import { PAGE_SIZE, type Page } from '@cantera/domain/common/replies';
import sql, { empty, raw, type Sql } from 'sql-template-tag';
import { PAGE_LIMIT, readRankedCursor, toPage, writeRankedCursor } from '../common/paging';

/**
 * Pages a list that has an upper and a lower tier, each walked by id.
 * `walk` gets the tier as an SQL boolean and the end of its WHERE clause.
 */
export async function twoTierPage<Row extends { id: string }>(
  cursor: string | null | undefined,
  idColumn: string,
  walk: (isUpper: Sql, ending: Sql) => Promise<Row[]>,
): Promise<Page<Row & { rank: number }>> {
  const after = cursor ? readRankedCursor(cursor, (rank) => rank === 0 || rank === 1) : undefined;
  const column = raw(idColumn);
  const rows: (Row & { rank: number })[] = [];
  for (let rank = after?.rank ?? 1; rank >= 0 && rows.length <= PAGE_SIZE; rank--) {
    const resume = after?.rank === rank ? sql`AND ${column} > ${after.id}` : empty;
    const tier = await walk(raw(rank ? 'TRUE' : 'FALSE'), sql`${resume} ORDER BY ${column} ${PAGE_LIMIT}`);
    rows.push(...tier.map((row) => ({ ...row, rank })));
  }
  return toPage(rows, writeRankedCursor);
}
