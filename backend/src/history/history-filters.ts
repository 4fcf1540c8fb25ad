import { wordsOf } from '@cantera/domain/common/words';
import type { SearchFilters } from '@cantera/domain/search/filters';
import sql, { join, raw, type Sql } from 'sql-template-tag';
import { startsWith } from '../common/database/word-prefix';

export type HistoryFilters = Pick<SearchFilters, 'federated' | 'confirmed' | 'hasTitle' | 'playedAt'>;

/** Each is `FROM … h WHERE …` over rows with a "userId". */
function sources({ federated, confirmed, hasTitle, playedAt }: HistoryFilters): Sql[] {
  const entries = (...conditions: string[]): Sql =>
    raw(`FROM history_entries h WHERE ${conditions.join(' AND ')} AND h."deletedAt" IS NULL`);
  const isFederated = 'h.federated = TRUE';
  const isConfirmed = "h.confirmation = 'confirmed'";

  const found: Sql[] = [];
  if (playedAt) found.push(spellsNamed(playedAt, { federated, confirmed }));
  else if (federated && confirmed) found.push(entries(isConfirmed, isFederated, "h.kind = 'club'"));
  else if (confirmed) found.push(entries(isConfirmed));
  else if (federated) found.push(entries(isFederated));
  if (hasTitle) found.push(entries("h.result = 'champion'"));
  return found;
}

function spellsNamed(name: string, { federated, confirmed }: HistoryFilters): Sql {
  const [first, ...others] = wordsOf(name);
  const conditions = [
    first ? startsWith('h.word', first) : sql`FALSE`,
    ...(federated ? [sql`h.federated = TRUE`] : []),
    ...(confirmed ? [sql`h.confirmed = TRUE`] : []),
    ...others.map(
      (word) => sql`EXISTS (SELECT 1 FROM history_words hw
        WHERE hw."userId" = h."userId" AND hw."entryId" = h."entryId" AND ${startsWith('hw.word', word)})`,
    ),
  ];
  return sql`FROM history_words h WHERE ${join(conditions, ' AND ')}`;
}

/** One test for each history filter in use, on a table aliased `alias` that has a "userId" column. */
export function historyConditions(filters: HistoryFilters, alias: string): Sql[] {
  return sources(filters).map(
    (source) => sql`EXISTS (SELECT 1 ${source} AND h."userId" = ${raw(alias)}."userId")`,
  );
}
