import type { Page } from '@cantera/domain/common/replies';
import { alertsModerators, changedFields } from '@cantera/domain/history/changes';
import type { AlertChange, EntryFacts, HistoryAlert } from '@cantera/domain/history/replies';
import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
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

/** A trophy reads as untied while its spell is deleted, which is no change of its own. */
const sameFacts = (a: EntryFacts | null, b: EntryFacts | null): boolean =>
  a && b ? changedFields(a, b).every((field) => field === 'spellId') : a === b;

/** An entry that was added and then deleted stays in the alert: the claim was on show meanwhile. */
const undoes = (change: AlertChange, last: AlertChange): boolean =>
  last.before !== null && sameFacts(change.before, last.after) && sameFacts(change.after, last.before);

function gather(gathered: AlertChange[], changes: AlertChange[], verified: boolean): AlertChange[] {
  const all = new Set(gathered.map((change) => ({ ...change })));
  const lastOf = new Map([...all].map((change) => [change.entryId, change]));
  for (const change of changes) {
    const last = lastOf.get(change.entryId);
    if (last && undoes(change, last)) all.delete(last);
    else if (!alertsModerators(change.before, change.after, verified)) continue;
    else if (last && all.size >= SEPARATE_CHANGES)
      Object.assign(last, { after: change.after, at: change.at });
    else all.add(change);
  }
  return [...all].filter(({ before, after }) => before ?? after);
}

const alertGrew = (): Problem =>
  new Problem(409, 'stale_alert', {
    es: 'Esta alerta tiene cambios nuevos. Revísalos antes de cerrarla.',
    en: 'This alert has new changes. Check them before closing it.',
  });

@Injectable()
export class HistoryAlerts {
  constructor(private readonly db: Database) {}

  /**
   * Adds the changes that concern moderators to the owner's open alert, and takes out those that have been undone.
   * The caller holds the owner's lock.
   */
  async note(owner: Viewer, made: Omit<AlertChange, 'at'>[]): Promise<void> {
    const federated = made
      .filter(({ before, after }) => before?.federated || after?.federated)
      .map((change) => ({ ...change, at: toInstant(owner.now) }));
    if (federated.length === 0) return;
    const open = await this.db.one<Pick<RawRow<StoredAlert>, 'id' | 'changes'>>(
      sql`SELECT id, changes FROM history_alerts WHERE "userId" = ${owner.id} AND "closedAt" IS NULL`,
    );
    const changes = JSON.stringify(
      gather(JSON.parse(open?.changes ?? '[]') as AlertChange[], federated, owner.verified),
    );
    if (changes === (open?.changes ?? '[]')) return;
    if (!open) {
      await this.db.send(sql`
        INSERT INTO history_alerts (id, "userId", version, "openedAt", changes)
        VALUES (${newId()}, ${owner.id}, 1, ${owner.now}, ${changes})`);
    } else if (changes === '[]') await this.db.send(sql`DELETE FROM history_alerts WHERE id = ${open.id}`);
    else
      await this.db.send(
        sql`UPDATE history_alerts SET changes = ${changes}, version = version + 1 WHERE id = ${open.id}`,
      );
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
