import type { Point } from '@cantera/domain/geography/distance';
import { Injectable } from '@nestjs/common';
import { millisecondsInDay } from 'date-fns/constants';
import sql from 'sql-template-tag';
import { MAX } from 'uuid';
import type { Candidate, NextCandidates } from '../common/candidates';
import { Database } from '../common/database/database';
import { opaque } from '../common/database/lists';
import type { Match, Ranked } from '../common/database/term-index/term-index';
import { instantOfId } from '../common/ids';
import { cellsAround, gapSql, nearestOf, type Neighbour, type ReadRing } from '../common/nearby';
import { both, having } from './matches';
import { within } from './ranges';
import { SearchIndex } from './search-index';
import { inTiles } from './tiles';

/** A ring wider than this is read only as far as a crowd, such as a city, which would be slow to sort. */
const WIDE_RING_KM = 10;
const CROWD = 600;
const WINDOW_GROWTH = 6;
const LEAST_SHARE = 1e-6;

export interface TieredPlace extends Ranked {
  tier: number;
}

/** The accounts that the index proposes, in each order. */
@Injectable()
export class Orders {
  constructor(
    private readonly db: Database,
    private readonly index: SearchIndex,
  ) {}

  /** Tier after tier, each by rank. They are read side by side, since all but the last are mostly empty. */
  best(tiers: Match[], start?: TieredPlace): NextCandidates<TieredPlace> {
    let after = start;
    return async (count) => {
      const read = async (match: Match, tier: number): Promise<TieredPlace[]> => {
        if (after && tier < after.tier) return [];
        const rows = await this.index.terms.ranked(match, tier === after?.tier ? after : undefined, count);
        return rows.map(({ id, rank, serial }) => ({ id, rank, serial, tier }));
      };
      const found = (await Promise.all(tiers.map(read))).flat().slice(0, count);
      after = found.at(-1) ?? after;
      return found;
    };
  }

  /** Ever longer windows of sign-up time, going back, each sorted. */
  newest(match: Match, start?: Candidate): NextCandidates<Candidate> {
    let before = start?.id ?? MAX;
    let span: { oldest: number; until: number } | undefined;
    let window: number | undefined;
    return async (count) => {
      span ??= await this.signUpsBefore(before);
      // As long as it takes, on average, for twice the count to sign up.
      const matches = Math.max(1, this.index.terms.census.rows * this.shareOf(match));
      window ??= Math.max(millisecondsInDay, Math.ceil(((span.until - span.oldest) * 2 * count) / matches));
      const found: Candidate[] = [];
      while (found.length < count && span.until >= span.oldest) {
        const from = Math.max(span.oldest, span.until - window);
        const rows = this.index.terms.rows(both(match, within('signedUpAt', from, span.until)));
        found.push(
          ...(await this.db.all<Candidate>(sql`
            SELECT id FROM ${rows} e WHERE ${opaque(sql`id < ${before}`)}
            ORDER BY "signedUpAt" DESC, id DESC LIMIT CAST(${count - found.length} AS integer)`)),
        );
        if (found.length < count) [span.until, window] = [from - 1, window * WINDOW_GROWTH];
      }
      before = found.at(-1)?.id ?? before;
      return found;
    };
  }

  ringsOf(match: Match, centre: Point): { readRing: ReadRing; share: number } {
    const readRing: ReadRing = async (ring, limit) => {
      const cells = cellsAround(centre, ring.innerKm, ring.outerKm, 'on the grid');
      if (cells.length === 0) return [];
      const inRing = both(match, having(inTiles(cells)));
      const { terms } = this.index;
      const select = sql`id, ${gapSql('e', centre)} AS gap`;
      if (ring.outerKm - ring.innerKm <= WIDE_RING_KM)
        return this.db.all(nearestOf(sql`SELECT ${select} FROM ${terms.rows(inRing)} e`, ring, limit));
      // A row with no id tells of a crowd.
      const rows = await this.db.all<Neighbour>(sql`
        WITH near AS MATERIALIZED (${terms.some(inRing, select, CROWD)})
        SELECT * FROM (${nearestOf(sql`SELECT * FROM near`, ring, limit)}) nearest
        UNION ALL SELECT NULL, 0 WHERE (SELECT COUNT(*) FROM near) = ${CROWD} ORDER BY gap, id`);
      return rows.some(({ id }) => !id) ? 'crowded' : rows;
    };
    return { readRing, share: this.shareOf(match) };
  }

  private shareOf({ terms }: Match): number {
    return Math.max(LEAST_SHARE, this.index.terms.census.shareOf(terms));
  }

  private async signUpsBefore(id: string): Promise<{ oldest: number; until: number }> {
    const ends = await this.db.one<{ first: string | null; last: string | null }>(sql`
      SELECT (SELECT id FROM search_entries ORDER BY id LIMIT 1) AS first,
        (SELECT id FROM search_entries WHERE id < ${id} ORDER BY id DESC LIMIT 1) AS last`);
    return ends?.first && ends.last
      ? { oldest: instantOfId(ends.first), until: instantOfId(ends.last) }
      : { oldest: 0, until: -1 };
  }
}
