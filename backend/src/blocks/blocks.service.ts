import type { Page } from '@cantera/domain/common/replies';
import type { Card, RestrictedCard } from '@cantera/domain/profiles/replies';
import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { Database } from '../common/database/database';
import { newestFirst, toPage } from '../common/paging';
import { found, Problem } from '../common/problem';
import type { Viewer } from '../common/viewer';
import {
  CARD_COLUMNS,
  restrictionFor,
  toCardOrRestricted,
  type CardRow,
  type Restriction,
} from '../profiles/card-rows';

@Injectable()
export class BlocksService {
  constructor(private readonly db: Database) {}

  /** Works on an account that has blocked the viewer too, so that lifting one block does not lift the other. */
  async block(viewer: Viewer, accountId: string): Promise<void> {
    if (accountId === viewer.id) {
      throw new Problem(400, 'own_account', {
        es: 'No puedes bloquear tu propia cuenta.',
        en: 'You cannot block your own account.',
      });
    }
    await this.db.transaction(async () => {
      await this.db.lockAccounts(viewer.id, accountId);
      found(await this.db.one(sql`SELECT 1 FROM profiles WHERE "userId" = ${accountId} AND hidden = FALSE`));
      await this.db.run(sql`
        INSERT INTO blocks ("blockerId", "blockedId", "createdAt")
        VALUES (${viewer.id}, ${accountId}, ${viewer.now}) ON CONFLICT DO NOTHING`);
      await this.db.run(sql`
        DELETE FROM follows WHERE ("followerId" = ${viewer.id} AND "followeeId" = ${accountId})
          OR ("followerId" = ${accountId} AND "followeeId" = ${viewer.id})`);
    });
  }

  async unblock(viewer: Viewer, accountId: string): Promise<void> {
    await this.db.run(
      sql`DELETE FROM blocks WHERE "blockerId" = ${viewer.id} AND "blockedId" = ${accountId}`,
    );
  }

  async list(viewer: Viewer, cursor?: string | null): Promise<Page<Card | RestrictedCard>> {
    const rows = await this.db.all<CardRow & Restriction>(sql`
      SELECT ${CARD_COLUMNS}, ${restrictionFor(viewer)} FROM blocks b JOIN profiles p ON p."userId" = b."blockedId"
      WHERE b."blockerId" = ${viewer.id} AND p.hidden = FALSE ${newestFirst('b."blockedId"', cursor)}`);
    return toPage(
      rows.map((row) => toCardOrRestricted(row, viewer.today)),
      (card) => card.id,
    );
  }
}
