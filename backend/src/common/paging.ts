import { PAGE_SIZE, type Page } from '@cantera/domain/common/replies';
import { isUUID } from 'class-validator';
import sql, { empty, raw, type Sql } from 'sql-template-tag';
import { invalid, type Problem } from './problem';

/** One row more than a page, which tells whether another page follows. */
export const PAGE_LIMIT = raw(`LIMIT ${PAGE_SIZE + 1}`);

export const badCursor = (): Problem =>
  invalid({
    cursor: {
      es: 'Usa el nextCursor de la página anterior.',
      en: 'Use the nextCursor of the previous page.',
    },
  });

export function toPage<Row>(rows: Row[], cursorOf: (last: Row) => string): Page<Row> {
  const items = rows.slice(0, PAGE_SIZE);
  const last = items.at(-1);
  return { items, nextCursor: last && rows.length > PAGE_SIZE ? cursorOf(last) : null };
}

/** Ends a WHERE clause with the page after `cursor`, newest first. Pair it with `toPage(rows, (row) => row.id)`. */
export function newestFirst(idColumn: string, cursor: string | null | undefined): Sql {
  if (cursor && !isUUID(cursor, 'loose')) throw badCursor();
  const column = raw(idColumn);
  return sql`${cursor ? sql`AND ${column} < ${cursor}` : empty} ORDER BY ${column} DESC ${PAGE_LIMIT}`;
}

/** A cursor for a list ordered by a number, with the id breaking ties. */
export interface RankedCursor {
  rank: number;
  id: string;
}

export const writeRankedCursor = ({ rank, id }: RankedCursor): string => `${rank}_${id}`;

export function readRankedCursor(
  cursor: string,
  isRank: (rank: number) => boolean = Number.isSafeInteger,
): RankedCursor {
  const [rank, id = ''] = cursor.split('_');
  if (!rank || !isRank(Number(rank)) || !isUUID(id, 'loose')) throw badCursor();
  return { rank: Number(rank), id };
}
