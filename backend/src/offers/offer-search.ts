import { LEAGUES } from '@cantera/domain/catalog/sports';
import type { Page } from '@cantera/domain/common/replies';
import { areaOf, kmBetween, type Area } from '@cantera/domain/geography/distance';
import { OFFER_FILTERS, type OfferField, type OfferFilterName } from '@cantera/domain/offers/filters';
import type { OfferCard } from '@cantera/domain/offers/replies';
import { conditionsOf } from '@cantera/domain/search/definitions';
import { MOST_COUNTED, sortOf, type OfferFilters } from '@cantera/domain/search/filters';
import type { Candidate } from '@cantera/domain/search/person-facts';
import type { Widening } from '@cantera/domain/search/replies';
import { Injectable } from '@nestjs/common';
import sql, { empty, raw, type Sql } from 'sql-template-tag';
import { fillPage, type LoadItems, type NextCandidates } from '../common/candidates';
import { conditionSql, type FieldColumns } from '../common/database/condition-sql';
import { Database } from '../common/database/database';
import { isOneOf, opaque, scanSpans } from '../common/database/lists';
import { cellsAround, gapSql, isWithin, Nearby, nearestOf, type ReadRing } from '../common/nearby';
import { readRankedCursor, writeRankedCursor, type RankedCursor } from '../common/paging';
import type { Viewer } from '../common/viewer';
import { widest } from '../common/widening';
import { existsFor, notBlocked } from '../profiles/visibility';
import { isOpenAt, offerCardColumns, toOfferCard, type OfferCardRow } from './offer-rows';

const column = (name: string): Sql[] => [raw(`o."${name}"`)];

/** `bandOf` an offer's category. */
function bandSql(): Sql {
  const leagues = [...LEAGUES.values()];
  const cases = [...new Set(leagues.flatMap(({ band }) => band ?? []))].map((band) => {
    const codes = leagues.filter((league) => league.band === band).map(({ code }) => `'${code}'`);
    return `WHEN o."categoryCode" IN (${codes.join()}) THEN '${band}'`;
  });
  return raw(`CASE ${cases.join(' ')} END`);
}

const COLUMNS: FieldColumns<OfferField> = {
  sport: column('sport'),
  targetRole: column('targetRole'),
  positionCode: column('positionCode'),
  category: [...column('categoryCode'), bandSql()],
  level: column('level'),
  branch: column('branch'),
  ageMin: column('ageMin'),
  ageMax: column('ageMax'),
  region: column('region'),
  clubId: column('clubId'),
};

type Reader = Candidate & Pick<Viewer, 'id' | 'now' | 'today'>;

const meetsFilters = (reader: Reader, filters: OfferFilters): Sql => sql`o."endsAt" > ${reader.now}
  AND ${conditionSql(COLUMNS, conditionsOf(OFFER_FILTERS, filters, { person: reader, today: reader.today }))}`;

/** Lists of open offers. Their indexes hold every filtered column, so only a page's own rows are read. */
@Injectable()
export class OfferSearch {
  constructor(
    private readonly db: Database,
    private readonly nearby: Nearby,
  ) {}

  async page(viewer: Viewer, filters: OfferFilters, cursor?: string | null): Promise<Page<OfferCard>> {
    const area = areaOf(filters);
    const where = meetsFilters(viewer, filters);
    const load: LoadItems<OfferCard> = (ids) => this.cards(viewer, ids);
    if (area && sortOf(filters) === 'nearest')
      return this.nearby.page({ list: 'offers', area, cursor, readRing: this.ringsOf(where, area), load });
    const next = this.newest(where, area, cursor ? readRankedCursor(cursor) : undefined);
    const { items, nextCursor } = await fillPage(next, load, writeRankedCursor);
    return {
      items: items.map(({ item }) =>
        area ? { ...item, distanceKm: Math.round(kmBetween(area.centre, item)) } : item,
      ),
      nextCursor,
    };
  }

  /** The matches first published after `since`, up to `MOST_COUNTED`. */
  countNew(reader: Reader, filters: OfferFilters, since: number): Promise<number> {
    return this.count(reader, filters, sql`o."publishedAt" > ${since} AND`);
  }

  widening(reader: Reader, filters: OfferFilters): Promise<Widening<OfferFilterName>> {
    return widest(OFFER_FILTERS, filters, (wider) => this.count(reader, wider));
  }

  /** Hiding a club closes its offers, which leaves only blocks to test. */
  private async count(reader: Reader, filters: OfferFilters, lead: Sql = empty): Promise<number> {
    const rows = this.matching(sql`${lead} ${meetsFilters(reader, filters)}`, areaOf(filters));
    const counted = await this.db.one<{ count: number }>(sql`
      SELECT COUNT(*) AS count FROM (
        SELECT 1 FROM (${rows}) met
        WHERE (SELECT 1 FROM offers own WHERE own.id = met.id AND ${notBlocked(reader.id, 'own."clubId"')}) IS NOT NULL
        LIMIT ${raw(String(MOST_COUNTED))}) counted`);
    return counted?.count ?? 0;
  }

  private matching(where: Sql, area: Area | null): Sql {
    const select = sql`o.id, o."publishedAt" AS rank`;
    if (!area) return sql`SELECT ${select} FROM offers o WHERE o.status = 'open' AND ${where}`;
    return this.inRing(area, 0, select, sql`${where} AND ${isWithin('o', area)}`);
  }

  private inRing({ centre, radiusKm }: Area, innerKm: number, select: Sql, where: Sql): Sql {
    const spans = cellsAround(centre, innerKm, radiusKm, 'anywhere');
    return scanSpans(this.db, { table: 'offers', alias: 'o', column: 'cell', spans, select, where });
  }

  private ringsOf(where: Sql, { centre }: Area): ReadRing {
    const select = sql`o.id, ${gapSql('o', centre)} AS gap`;
    return (ring, limit) =>
      this.db.all(
        nearestOf(this.inRing({ centre, radiusKm: ring.outerKm }, ring.innerKm, select, where), ring, limit),
      );
  }

  private newest(where: Sql, area: Area | null, start?: RankedCursor): NextCandidates<RankedCursor> {
    let after = start;
    return async (count) => {
      const isOlder = after ? sql`(o."publishedAt", o.id) < (${after.rank}, ${after.id}) AND` : empty;
      const rows = await this.db.all<RankedCursor>(sql`
        ${this.matching(sql`${isOlder} ${where}`, area)} ORDER BY 2 DESC, 1 DESC LIMIT CAST(${count} AS integer)`);
      after = rows.at(-1) ?? after;
      return rows;
    };
  }

  private async cards(viewer: Viewer, ids: string[]): Promise<Map<string, OfferCard>> {
    // CROSS JOIN tells SQLite to start from the offers.
    const rows = await this.db.all<OfferCardRow>(sql`
      SELECT ${offerCardColumns(viewer.id)} FROM offers o CROSS JOIN profiles p
      WHERE ${isOneOf(this.db, 'o.id', ids)} AND ${opaque(isOpenAt(viewer.now))}
        AND p."userId" = o."clubId" AND ${existsFor(viewer.id, 'p')}`);
    return new Map(rows.map((row) => [row.id, toOfferCard(row, viewer)]));
  }
}
