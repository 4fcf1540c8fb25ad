import { categoriesWithin } from '@cantera/domain/catalog/sports';
import type { Page } from '@cantera/domain/common/replies';
import { pointOf, RADIUS_KM } from '@cantera/domain/geography/distance';
import type { OffersQuery } from '@cantera/domain/offers/inputs';
import type { Offer, OfferCard } from '@cantera/domain/offers/replies';
import { Injectable } from '@nestjs/common';
import sql, { join, type Sql } from 'sql-template-tag';
import { visibleTo } from '../profiles/visibility';
import { Database } from '../common/database/database';
import { isOneOf, opaque } from '../common/database/lists';
import { Nearby } from '../common/nearby';
import { newestFirst, toPage } from '../common/paging';
import { invalid } from '../common/problem';
import type { Viewer } from '../common/viewer';
import { OpenQuota } from '../plans/open-quota';
import type { OfferRecord } from './entities/offer.entity';
import { OfferAccess } from './offer-access';
import { isOpenAt, offerCardColumns, toOfferCard, type OfferCardRow } from './offer-rows';

type DetailRow = OfferCardRow & Pick<OfferRecord, 'description' | 'requirements'>;

@Injectable()
export class OfferReadingService {
  constructor(
    private readonly db: Database,
    private readonly access: OfferAccess,
    private readonly nearby: Nearby,
    private readonly quota: OpenQuota,
  ) {}

  /** The only route to an offer's description and requirements. */
  async open(viewer: Viewer, id: string): Promise<Offer> {
    const columns = sql`${offerCardColumns(viewer.id)}, o.description, o.requirements`;
    const { row, application, everApplied } = await this.access.reach<DetailRow>(viewer, id, columns);
    const offer = { ...toOfferCard(row, viewer), application };
    if (viewer.accountType !== 'club' && !everApplied) {
      if (offer.status !== 'open') return { ...offer, description: null, requirements: null };
      await this.quota.spend(viewer, 'offer', id);
    }
    return { ...offer, description: row.description, requirements: row.requirements };
  }

  /** Nearest first around a point, and otherwise newest first. */
  async list(viewer: Viewer, query: OffersQuery): Promise<Page<OfferCard>> {
    const centre = pointOf(query);
    const filters = this.filtersOf(query, viewer.now);
    const inRegion = query.region ? sql`o.region = ${query.region}` : sql`TRUE`;
    if (centre) {
      return this.nearby.page({
        table: 'offers',
        alias: 'o',
        idColumn: 'id',
        centre,
        radiusKm: query.radiusKm ?? RADIUS_KM.max,
        cursor: query.cursor,
        where: sql`${filters} AND ${inRegion}`,
        load: async (ids) => {
          const where = sql`${isOneOf(this.db, 'o.id', ids)} AND ${opaque(isOpenAt(viewer.now))}`;
          return new Map((await this.cards(viewer, where)).map((card) => [card.id, card]));
        },
      });
    }
    if ([query.lat, query.lng, query.radiusKm].some((value) => typeof value === 'number')) {
      throw invalid({
        lat: {
          es: 'Para buscar por radio hacen falta lat y lng.',
          en: 'A radius search needs both lat and lng.',
        },
      });
    }
    const where = sql`o.status = 'open' AND ${inRegion} AND ${filters} ${newestFirst('o.id', query.cursor)}`;
    return toPage(await this.cards(viewer, where), ({ id }) => id);
  }

  private filtersOf({ sport, role, position, category, level, branch }: OffersQuery, now: number): Sql {
    const filters = [
      sql`o."endsAt" > ${now}`,
      sport && sql`o.sport = ${sport}`,
      role && sql`o."targetRole" = ${role}`,
      position && sql`o."positionCode" = ${position}`,
      category && isOneOf(this.db, 'o."categoryCode"', categoriesWithin(category, sport)),
      level && sql`o.level = ${level}`,
      branch && sql`o.branch = ${branch}`,
    ];
    return join(filters.filter(Boolean), ' AND ');
  }

  private async cards(viewer: Viewer, where: Sql): Promise<OfferCard[]> {
    // CROSS JOIN tells SQLite to start from the offers.
    const rows = await this.db.all<OfferCardRow>(sql`
      SELECT ${offerCardColumns(viewer.id)} FROM offers o CROSS JOIN profiles p
      WHERE p."userId" = o."clubId" AND ${visibleTo(viewer, 'p')} AND ${where}`);
    return rows.map((row) => toOfferCard(row, viewer));
  }
}
