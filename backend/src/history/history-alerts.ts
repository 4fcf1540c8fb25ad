import type { Page } from '@cantera/domain/common/replies';
import { alertsModerators } from '@cantera/domain/history/changes';
import type { AlertChange, HistoryAlert } from '@cantera/domain/history/replies';
import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { IsNull } from 'typeorm';
import { toInstant } from '../common/clock';
import { Database } from '../common/database/database';
import type { RawRow } from '../common/database/rows';
import { newId } from '../common/ids';
import { found, Problem } from '../common/problem';
import type { Viewer } from '../common/viewer';
import { CARD_COLUMNS, toCard, type CardRow } from '../profiles/card-rows';
import { StoredAlert } from './entities/stored-alert.entity';
import { twoTierPage } from './two-tier-page';

/** Past this many, an entry's further changes fold into its last one, so that a flood hides no first "before". */
const SEPARATE_CHANGES = 100;

function gather(gathered: AlertChange[], changes: AlertChange[]): AlertChange[] {
  const all = [...gathered];
  const lastOf = new Map(all.map((change) => [change.entryId, change]));
  for (const change of changes) {
    const last = all.length >= SEPARATE_CHANGES ? lastOf.get(change.entryId) : undefined;
    if (last) Object.assign(last, { after: change.after, at: change.at });
    else all.push(change);
  }
  return all.filter(({ before, after }) => before ?? after);
}

const alertGrew = (): Problem =>
  new Problem(409, 'stale_alert', {
    es: 'Esta alerta tiene cambios nuevos. Revísalos antes de cerrarla.',
    en: 'This alert has new changes. Check them before closing it.',
  });

@Injectable()
export class HistoryAlerts {
  constructor(private readonly db: Database) {}

  /** Adds the changes that concern moderators to the owner's open alert. The caller holds the owner's lock. */
  async note(owner: Viewer, made: Omit<AlertChange, 'at'>[]): Promise<void> {
    const changes = made
      .filter(({ before, after }) => alertsModerators(before, after, owner.verified))
      .map((change) => ({ ...change, at: toInstant(owner.now) }));
    if (changes.length === 0) return;
    const open = await this.db.orm.findOneBy(StoredAlert, { userId: owner.id, closedAt: IsNull() });
    if (open) {
      await this.db.orm.update(StoredAlert, open.id, {
        changes: gather(open.changes, changes),
        version: open.version + 1,
      });
      return;
    }
    await this.db.orm.insert(StoredAlert, {
      id: newId(),
      userId: owner.id,
      version: 1,
      openedAt: owner.now,
      changes,
    });
  }

  async queue(moderator: Viewer, cursor?: string | null): Promise<Page<HistoryAlert>> {
    const { items, nextCursor } = await twoTierPage(cursor, 'a.id', (verified, ending) =>
      this.db.all<RawRow<StoredAlert> & CardRow>(sql`
        SELECT a.id, a.version, a."openedAt", a.changes, ${CARD_COLUMNS}
        FROM history_alerts a CROSS JOIN profiles p
        WHERE p."userId" = a."userId" AND a."closedAt" IS NULL AND p.hidden = FALSE AND p.verified = ${verified} ${ending}`),
    );
    return {
      nextCursor,
      items: items.map((row) => ({
        id: row.id,
        userId: row.userId,
        account: toCard(row, moderator.today),
        changes: JSON.parse(row.changes) as AlertChange[],
        version: row.version,
        openedAt: toInstant(row.openedAt),
      })),
    };
  }

  /** Closing twice keeps the first moderator's name. */
  close(moderator: Viewer, id: string, seenVersion?: number | null): Promise<void> {
    return this.db.transaction(async () => {
      const read = async (): Promise<StoredAlert> => found(await this.db.orm.findOneBy(StoredAlert, { id }));
      await this.db.lockAccounts((await read()).userId);
      const alert = await read();
      if (alert.closedAt !== null) return;
      if (seenVersion && seenVersion !== alert.version) throw alertGrew();
      await this.db.orm.update(StoredAlert, id, { closedAt: moderator.now, closedBy: moderator.id });
    });
  }
}
