import type { Card, RestrictedCard } from '@cantera/domain/profiles/replies';
import { Injectable } from '@nestjs/common';
import sql, { join, type Sql } from 'sql-template-tag';
import { existsFor, visibleTo } from './visibility';
import { Database } from '../common/database/database';
import { found } from '../common/problem';
import type { Viewer } from '../common/viewer';
import {
  CARD_COLUMNS,
  restrictionFor,
  toCard,
  toCardOrRestricted,
  type CardRow,
  type Restriction,
} from './card-rows';
import { minorProtected } from './shield';

@Injectable()
export class Cards {
  constructor(private readonly db: Database) {}

  /** Answers 404 for an account that the viewer cannot see. */
  async one(viewer: Viewer, accountId: string): Promise<Card> {
    return found((await this.byId(viewer, [accountId])).get(accountId));
  }

  /** As `one`, but an outsider gets a minor's restricted card. */
  async oneOrRestricted(viewer: Viewer, accountId: string): Promise<Card | RestrictedCard> {
    const row = await this.db.one<CardRow & Restriction>(sql`
      SELECT ${CARD_COLUMNS}, ${restrictionFor(viewer)} FROM profiles p
      WHERE p."userId" = ${accountId} AND ${existsFor(viewer.id, 'p')}`);
    return toCardOrRestricted(found(row), viewer.today);
  }

  /** For getting in touch. As `one`, but a minor's outsider gets a 403 that says who can. */
  async toApproach(viewer: Viewer, accountId: string): Promise<Card> {
    const card = await this.oneOrRestricted(viewer, accountId);
    if (card.restricted) throw minorProtected();
    return card;
  }

  /** Leaves out accounts that the viewer cannot see. */
  byId(viewer: Viewer, accountIds: string[]): Promise<Map<string, Card>> {
    return this.load(viewer, accountIds, visibleTo(viewer, 'p'));
  }

  /** Ignores blocks, hiding and the shield: for staff. */
  evenIfHidden(viewer: Viewer, accountIds: string[]): Promise<Map<string, Card>> {
    return this.load(viewer, accountIds, sql`TRUE`);
  }

  private async load(viewer: Viewer, accountIds: string[], condition: Sql): Promise<Map<string, Card>> {
    if (accountIds.length === 0) return new Map();
    const rows = await this.db.all<CardRow>(sql`
      SELECT ${CARD_COLUMNS} FROM profiles p WHERE p."userId" IN (${join([...new Set(accountIds)])}) AND ${condition}`);
    return new Map(rows.map((row) => [row.userId, toCard(row, viewer.today)]));
  }
}
