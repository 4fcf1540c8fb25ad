import type { Wording } from '@cantera/domain/common/wording';
import { FREE_MONTHLY_OPENS, type Usage } from '@cantera/domain/plans/limits';
import { Injectable } from '@nestjs/common';
import sql, { type Sql } from 'sql-template-tag';
import { Database } from '../common/database/database';
import type { Viewer } from '../common/viewer';
import type { Open, OpenKind } from './entities/open.entity';
import { planLimit } from './plan-limit';

const SPENT: Record<OpenKind, Wording> = {
  profile: {
    es: `Ya has abierto los ${FREE_MONTHLY_OPENS} perfiles gratuitos de este mes.`,
    en: `You have opened this month's ${FREE_MONTHLY_OPENS} free profiles.`,
  },
  offer: {
    es: `Ya has abierto las ${FREE_MONTHLY_OPENS} ofertas gratuitas de este mes.`,
    en: `You have opened this month's ${FREE_MONTHLY_OPENS} free offers.`,
  },
};

const monthOf = (viewer: Viewer): string => viewer.today.slice(0, 7);

/** Whether the viewer has spent an open on the target this month, so that `spend` would do nothing. */
export const hasOpened = (viewer: Viewer, kind: OpenKind, targetId: Sql): Sql => sql`(SELECT 1 FROM opens o
  WHERE o."userId" = ${viewer.id} AND o.month = ${monthOf(viewer)} AND o.kind = ${kind} AND o."targetId" = ${targetId}) IS NOT NULL`;

@Injectable()
export class OpenQuota {
  constructor(private readonly db: Database) {}

  /** Counts a free account's open once a month, or refuses it with a 402. The caller decides what counts. */
  async spend(viewer: Viewer, kind: OpenKind, targetId: string): Promise<void> {
    if (viewer.plan !== 'free') return;
    await this.db.transaction(async () => {
      await this.db.lockAccounts(viewer.id);
      const opens = sql`FROM opens WHERE "userId" = ${viewer.id} AND month = ${monthOf(viewer)} AND kind = ${kind}`;
      await this.db.send(sql`
        INSERT INTO opens ("userId", month, kind, "targetId")
        SELECT ${viewer.id}, ${monthOf(viewer)}, ${kind}, ${targetId} WHERE (SELECT COUNT(*) ${opens}) < ${FREE_MONTHLY_OPENS}
        ON CONFLICT DO NOTHING`);
      await this.db.require(sql`SELECT 1 ${opens} AND "targetId" = ${targetId}`, () =>
        planLimit(`${kind}_opens`, SPENT[kind]),
      );
    });
  }

  async usageOf(viewer: Viewer): Promise<Usage> {
    const opens = await this.db.all<Pick<Open, 'kind'>>(
      sql`SELECT kind FROM opens WHERE "userId" = ${viewer.id} AND month = ${monthOf(viewer)}`,
    );
    const count = (kind: OpenKind): number => opens.filter((open) => open.kind === kind).length;
    return {
      month: monthOf(viewer),
      profileOpens: count('profile'),
      offerOpens: count('offer'),
      openLimit: viewer.plan === 'free' ? FREE_MONTHLY_OPENS : null,
    };
  }
}
