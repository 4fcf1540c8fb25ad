import type { SearchFilters } from '@cantera/domain/search/filters';
import { Injectable } from '@nestjs/common';
import sql, { type Sql } from 'sql-template-tag';
import { Database } from '../common/database/database';
import { isOneOf } from '../common/database/lists';
import type { Match } from '../common/database/term-index/term-index';
import { seesEveryMinor, type Onlooker } from '../profiles/shield';
import { visibleTo } from '../profiles/visibility';
import { careersOf } from './careers';
import { except, spellTestOf } from './matches';
import { SearchIndex } from './search-index';
import { MINOR, tieTerm } from './terms';

const SPARE = 20;
const RETRY_GROWTH = 8;

/** Whom a searcher can see. The index only proposes accounts: `visibleTo`, on each profile as it is now, decides. */
@Injectable()
export class Sight {
  constructor(
    private readonly db: Database,
    private readonly index: SearchIndex,
  ) {}

  /** Gives a function that leaves out the minors with no tie to the viewer, so that no search wades through them. */
  async of(viewer: Onlooker): Promise<(match: Match) => Match> {
    await this.index.releaseNewAdults(viewer.now);
    if (seesEveryMinor(viewer)) return (match) => match;
    return (match) => except(match, { keep: MINOR, without: tieTerm(viewer.id) });
  }

  /** Reads `columns` of the profiles `p` that the viewer may be shown, of those proposed. */
  async load<Row extends { userId: string }>(
    viewer: Onlooker,
    filters: SearchFilters,
    ids: string[],
    columns: Sql,
  ): Promise<Row[]> {
    if (ids.length === 0) return [];
    const rows = await this.db.all<Row>(sql`
      SELECT ${columns} FROM profiles p
      WHERE ${isOneOf(this.db, 'p."userId"', ids)} AND p."userId" <> ${viewer.id} AND ${visibleTo(viewer, 'p')}`);
    const isTheSpell = spellTestOf(filters);
    if (!isTheSpell) return rows;
    const careers = await careersOf(this.db, ids);
    return rows.filter(({ userId }) => careers.get(userId)?.some(isTheSpell));
  }

  /** Any `limit` of the matches that the viewer may be shown, or all of them if there are fewer. */
  async some<Row extends { userId: string }>(
    viewer: Onlooker,
    filters: SearchFilters,
    match: Match,
    { columns, limit }: { columns: Sql; limit: number },
  ): Promise<Row[]> {
    for (let asked = limit + SPARE; ; asked *= RETRY_GROWTH) {
      const proposed = await this.db.all<{ id: string }>(this.index.terms.some(match, sql`id`, asked));
      const rows = await this.load<Row>(
        viewer,
        filters,
        proposed.map(({ id }) => id),
        columns,
      );
      if (rows.length >= limit || proposed.length < asked) return rows.slice(0, limit);
    }
  }
}
