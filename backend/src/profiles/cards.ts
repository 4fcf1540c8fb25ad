import type { Card } from '@cantera/domain/profiles/replies';
import { Injectable } from '@nestjs/common';
import sql, { join, type Sql } from 'sql-template-tag';
import { visibleTo } from './visibility';
import { Database } from '../common/database/database';
import { found } from '../common/problem';
import type { Viewer } from '../common/viewer';
import { CARD_COLUMNS, toCard, type CardRow } from './card-rows';

@Injectable()
export class Cards {
  constructor(private readonly db: Database) {}

  /** Answers 404 for an account that the viewer cannot see. */
  async one(viewer: Viewer, accountId: string): Promise<Card> {
    return found((await this.byId(viewer, [accountId])).get(accountId));
  }

  /** Leaves out accounts that the viewer cannot see. */
  byId(viewer: Viewer, accountIds: string[]): Promise<Map<string, Card>> {
    return this.load(viewer, accountIds, visibleTo(viewer.id, 'p'));
  }

  /** Ignores blocks and hiding: for staff, the list of blocked accounts and old chats. */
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
