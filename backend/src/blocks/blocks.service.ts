import type { Page } from '@cantera/domain/common/replies';
import type { Card, RestrictedCard } from '@cantera/domain/profiles/replies';
import { Injectable } from '@nestjs/common';
import sql, { raw } from 'sql-template-tag';
import { Database } from '../common/database/database';
import { newestFirst, toPage } from '../common/paging';
import { found, Problem } from '../common/problem';
import type { Viewer } from '../common/viewer';
import {
  CARD_COLUMNS,
  toCard,
  toRestrictedCard,
  type CardRow,
  type Restriction,
} from '../profiles/card-rows';
import { nameAsSeenBy } from '../profiles/frozen-look-sql';
import { isAbsent, shieldedFrom } from '../profiles/shield';
import { notBlocked } from '../profiles/visibility';
import { FrozenLooks } from './frozen-looks';

/** A suspended account's follows wait in the second. */
const FOLLOW_TABLES = ['follows', 'shelved_follows'];

@Injectable()
export class BlocksService {
  constructor(
    private readonly db: Database,
    private readonly looks: FrozenLooks,
  ) {}

  /** Works on a suspended account, and on one that has blocked the viewer, so that lifting one block leaves the other. */
  async block(viewer: Viewer, accountId: string): Promise<void> {
    if (accountId === viewer.id) {
      throw new Problem(400, 'own_account', {
        es: 'No puedes bloquear tu propia cuenta.',
        en: 'You cannot block your own account.',
      });
    }
    await this.db.transaction(async () => {
      await this.db.lockAccounts(viewer.id, accountId);
      found(
        await this.db.one(sql`
          SELECT 1 FROM profiles p JOIN users u ON u.id = p."userId"
          WHERE p."userId" = ${accountId} AND p."accountType" <> 'moderator' AND u."deletedAt" IS NULL`),
      );
      if (await this.hasNoBlock(viewer.id, accountId)) await this.looks.freeze(viewer.id, accountId);
      await this.db.run(sql`
        INSERT INTO blocks ("blockerId", "blockedId", "createdAt")
        VALUES (${viewer.id}, ${accountId}, ${viewer.now}) ON CONFLICT DO NOTHING`);
      for (const table of FOLLOW_TABLES) {
        await this.db.run(sql`
          DELETE FROM ${raw(table)} WHERE ("followerId" = ${viewer.id} AND "followeeId" = ${accountId})
            OR ("followerId" = ${accountId} AND "followeeId" = ${viewer.id})`);
      }
    });
  }

  unblock(viewer: Viewer, accountId: string): Promise<void> {
    return this.db.transaction(async () => {
      await this.db.lockAccounts(viewer.id, accountId);
      await this.db.run(
        sql`DELETE FROM blocks WHERE "blockerId" = ${viewer.id} AND "blockedId" = ${accountId}`,
      );
      if (await this.hasNoBlock(viewer.id, accountId)) await this.looks.thaw(viewer.id, accountId);
    });
  }

  /** An account that the viewer could not see even without their block is only its name of the time. */
  async list(viewer: Viewer, cursor?: string | null): Promise<Page<Card | RestrictedCard>> {
    const noBlockBack = isAbsent(
      sql`blocks back WHERE back."blockerId" = p."userId" AND back."blockedId" = ${viewer.id}`,
    );
    const rows = await this.db.all<CardRow & Restriction & { frozenName: string }>(sql`
      SELECT ${CARD_COLUMNS}, ${nameAsSeenBy(viewer.id, 'p')} AS "frozenName",
        (p.hidden OR ${shieldedFrom(viewer, 'p')} OR NOT (${noBlockBack})) AS restricted
      FROM blocks b JOIN profiles p ON p."userId" = b."blockedId" JOIN users u ON u.id = p."userId"
      WHERE b."blockerId" = ${viewer.id} AND u."deletedAt" IS NULL ${newestFirst('b."blockedId"', cursor)}`);
    const cards = rows.map((row) =>
      row.restricted ? toRestrictedCard({ ...row, displayName: row.frozenName }) : toCard(row, viewer.today),
    );
    return toPage(cards, ({ id }) => id);
  }

  private async hasNoBlock(viewerId: string, accountId: string): Promise<boolean> {
    const account = await this.db.one(
      sql`SELECT 1 FROM profiles p WHERE p."userId" = ${accountId} AND ${notBlocked(viewerId, 'p."userId"')}`,
    );
    return Boolean(account);
  }
}
