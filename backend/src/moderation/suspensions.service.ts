import type { Page } from '@cantera/domain/common/replies';
import type { Suspension } from '@cantera/domain/moderation/replies';
import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { AccountStanding } from '../account/account-standing';
import { toInstant } from '../common/clock';
import { Database } from '../common/database/database';
import { newId } from '../common/ids';
import { newestFirst, toPage } from '../common/paging';
import { notFound } from '../common/problem';
import type { Viewer } from '../common/viewer';
import { CARD_COLUMNS, toCard, type CardRow } from '../profiles/card-rows';
import { User } from '../profiles/entities/user.entity';
import { usernameOf } from '../common/staff-decisions';

@Injectable()
export class SuspensionsService {
  constructor(
    private readonly db: Database,
    private readonly standing: AccountStanding,
  ) {}

  /** Joins the caller's transaction, and does nothing to an account that is suspended already. */
  async suspend(viewer: Viewer, accountId: string, reason: string | null): Promise<void> {
    if (!(await this.standing.close(accountId, 'suspended', viewer.now))) return;
    await this.db.orm.update(User, accountId, { suspensionReason: reason });
    await this.db.run(sql`
      INSERT INTO suspensions (id, "accountId", "suspendedAt", "suspendedBy")
      VALUES (${newId()}, ${accountId}, ${viewer.now}, ${viewer.id})`);
  }

  lift(viewer: Viewer, accountId: string): Promise<void> {
    return this.db.transaction(async () => {
      await this.db.lockAccounts(accountId);
      const lifted = await this.db.run(sql`
        UPDATE suspensions SET "liftedAt" = ${viewer.now}, "liftedBy" = ${viewer.id}
        WHERE "accountId" = ${accountId} AND "liftedAt" IS NULL`);
      if (!lifted) throw notFound();
      await this.standing.reinstate(accountId);
    });
  }

  async inForce(viewer: Viewer, cursor?: string | null): Promise<Page<Suspension>> {
    const rows = await this.db.all<
      CardRow & { id: string; suspendedAt: number; suspender: string | null } & Pick<
          User,
          'deletedAt' | 'suspensionReason'
        >
    >(sql`
      SELECT s.id, s."suspendedAt", u."deletedAt", u."suspensionReason",
        ${usernameOf('s."suspendedBy"')} AS suspender, ${CARD_COLUMNS}
      FROM suspensions s JOIN profiles p ON p."userId" = s."accountId" JOIN users u ON u.id = s."accountId"
      WHERE s."liftedAt" IS NULL ${newestFirst('s.id', cursor)}`);
    const items = rows.map((row) => ({
      id: row.id,
      account: toCard(row, viewer.today),
      accountDeleted: row.deletedAt !== null,
      reason: row.suspensionReason ?? null,
      suspendedAt: toInstant(row.suspendedAt),
      suspendedBy: row.suspender,
    }));
    return toPage(items, (item) => item.id);
  }
}
