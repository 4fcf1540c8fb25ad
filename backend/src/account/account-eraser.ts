import type { AccountType } from '@cantera/domain/catalog/enums';
import { isShieldedPlayer } from '@cantera/domain/profiles/age';
import { Injectable, Logger, type OnApplicationBootstrap, type OnModuleDestroy } from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import sql, { raw } from 'sql-template-tag';
import { AccountLifecycle } from '../common/account-lifecycle';
import { Clock, dateIn } from '../common/clock';
import { Database } from '../common/database/database';
import { forgetErasedPages } from '../common/database/dialect';
import { eraseInTurns } from '../common/database/erase-in-turns';
import { Tallies } from '../common/tallies';

// Short of the promised 30 days and one day, so that the hourly job always gets there in time.
const ADULT_WAIT = 29 * millisecondsInDay;
const MINOR_WAIT = 22 * millisecondsInHour;

/** Behind every region, so that no one counts as an adult before their birthday has come where they live. */
const LAST_TIME_ZONE = 'America/Tijuana';

/** What an account can have thousands of, by table. It would all cascade from the profile, but in one long statement. */
const BULK: Record<string, string[]> = {
  notifications: ['userId', 'actorId'],
  messages: ['senderId'],
  comments: ['authorId'],
  posts: ['authorId'],
  follows: ['followerId', 'followeeId'],
  likes: ['userId'],
  shelved_follows: ['followerId', 'followeeId'],
  shelved_likes: ['userId'],
  profile_views: ['viewedId', 'viewerId'],
  applications: ['applicantId'],
  offers: ['clubId'],
  watches: ['clubId'],
};

interface DeletedAccount {
  id: string;
  deletedAt: number;
  accountType: AccountType;
  birthDate: string | null;
}

/** Erases what is due, and gives how many things that was. */
type Leftovers = (now: number) => Promise<number>;

const waitOf = (account: DeletedAccount): number =>
  isShieldedPlayer(dateIn(LAST_TIME_ZONE, account.deletedAt), account) ? MINOR_WAIT : ADULT_WAIT;

/** Erases deleted accounts for good. Every step can be repeated, so several servers can run it at once. */
@Injectable()
export class AccountEraser implements OnApplicationBootstrap, OnModuleDestroy {
  private readonly logger = new Logger(AccountEraser.name);
  private running: Promise<void> = Promise.resolve();
  private stopping = false;
  private readonly leftovers: Leftovers[] = [];

  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly lifecycle: AccountLifecycle,
    private readonly tallies: Tallies,
  ) {}

  /** For what a feature keeps of an account for a while after the rest has gone. */
  alsoErase(leftovers: Leftovers): void {
    this.leftovers.push(leftovers);
  }

  /** Catches up after downtime, without keeping the server from listening. */
  onApplicationBootstrap(): void {
    void this.eraseDue();
  }

  onModuleDestroy(): Promise<void> {
    this.stopping = true;
    return this.running;
  }

  @Cron(CronExpression.EVERY_HOUR)
  onSchedule(): Promise<void> {
    return this.tallies.onOneServer('erasure', () => this.eraseDue());
  }

  eraseDue(): Promise<void> {
    this.running = this.running.then(() => this.sweep()).catch((error: unknown) => this.logger.error(error));
    return this.running;
  }

  private async sweep(): Promise<void> {
    const now = this.clock.now();
    const deleted = await this.db.all<DeletedAccount>(sql`
      SELECT u.id, u."deletedAt", p."accountType", p."birthDate" FROM users u JOIN profiles p ON p."userId" = u.id
      WHERE u."deletedAt" <= ${now - MINOR_WAIT} ORDER BY u."deletedAt"`);
    const due = deleted.filter((account) => account.deletedAt + waitOf(account) <= now);
    for (const { id } of due) {
      if (this.stopping) break;
      // An account that fails is tried again next time, and must not hold up the rest.
      await this.erase(id).catch((error: unknown) => this.logger.error(error));
    }
    let erased = due.length;
    for (const eraseLeftovers of this.leftovers) erased += await eraseLeftovers(now);
    if (erased > 0) await forgetErasedPages(this.db);
  }

  private async erase(id: string): Promise<void> {
    for (const [table, columns] of Object.entries(BULK))
      for (const column of columns) await eraseInTurns(this.db, table, sql`${raw(`"${column}"`)} = ${id}`);
    await this.lifecycle.enter('thinning', id);
    await this.db.transaction(async () => {
      await this.db.lockAccounts(id);
      if (!(await this.db.one(sql`SELECT 1 FROM users WHERE id = ${id}`))) return;
      await this.lifecycle.enter('erasing', id);
      await this.db.run(sql`DELETE FROM users WHERE id = ${id}`);
    });
  }
}
