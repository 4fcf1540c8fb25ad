import type { SessionReply } from '@cantera/domain/accounts/replies';
import { Inject, Injectable } from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';
import { isUUID } from 'class-validator';
import { millisecondsInDay } from 'date-fns/constants';
import { createHash, createHmac, randomBytes, type KeyObject } from 'node:crypto';
import sql, { empty, type Sql } from 'sql-template-tag';
import { Clock } from '../common/clock';
import { Database } from '../common/database/database';
import { newId } from '../common/ids';
import { LiveEvents } from '../common/live-events';
import { signedOut } from '../common/problem';
import { Tallies } from '../common/tallies';
import { SIGNING_KEY } from '../config/signing-key';
import { Activity } from '../profiles/activity';
import { AccessTokens } from './access-tokens';

const IDLE_LIFETIME = 90 * millisecondsInDay;

const hashOf = (token: string): string => createHash('sha256').update(token).digest('base64url');

/** A refresh token is `<session id>.<secret>`. */
function sessionIdOf(refreshToken: string): string | undefined {
  const [id] = refreshToken.split('.');
  return isUUID(id, 'loose') ? id : undefined;
}

@Injectable()
export class SessionsService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly accessTokens: AccessTokens,
    private readonly live: LiveEvents,
    private readonly tallies: Tallies,
    private readonly activity: Activity,
    @Inject(SIGNING_KEY) private readonly key: KeyObject,
  ) {}

  async start(user: SessionReply['user']): Promise<SessionReply> {
    const id = newId();
    const refreshToken = `${id}.${randomBytes(32).toString('base64url')}`;
    await this.db.send(sql`
      INSERT INTO sessions (id, "userId", "tokenHash", "expiresAt")
      VALUES (${id}, ${user.id}, ${hashOf(refreshToken)}, ${this.clock.now() + IDLE_LIFETIME})`);
    return this.replyFor(id, refreshToken, user);
  }

  /**
   * A token's successor is derived from it, and the token stays good until that successor is used.
   * So a retry after a lost reply, or a second tab, gets the same successor instead of being signed out.
   */
  async refresh(presented: string): Promise<SessionReply> {
    const id = sessionIdOf(presented);
    if (!id) throw signedOut();
    const now = this.clock.now();
    const refreshToken = `${id}.${createHmac('sha256', this.key).update(`refresh ${presented}`).digest('base64url')}`;
    return this.db.transaction(async () => {
      const user = await this.db.one<SessionReply['user']>(sql`
      UPDATE sessions
      SET "tokenHash" = ${hashOf(refreshToken)}, "previousTokenHash" = ${hashOf(presented)}, "expiresAt" = ${now + IDLE_LIFETIME}
      WHERE ${heldBy(id, presented)} AND "expiresAt" > ${now}
      RETURNING "userId" AS id, (SELECT username FROM profiles p WHERE p."userId" = sessions."userId") AS username`);
      if (!user) throw signedOut();
      return this.replyFor(id, refreshToken, user);
    });
  }

  async end(refreshToken: string): Promise<void> {
    const id = sessionIdOf(refreshToken);
    if (id) await this.endWhere(heldBy(id, refreshToken));
  }

  endAllOf(accountId: string, keptSessionId?: string): Promise<void> {
    return this.endWhere(
      sql`"userId" = ${accountId} ${keptSessionId ? sql`AND id <> ${keptSessionId}` : empty}`,
    );
  }

  @Cron(CronExpression.EVERY_DAY_AT_4AM)
  endExpired(): Promise<void> {
    return this.tallies.onOneServer('sessions', () => this.endWhere(sql`"expiresAt" <= ${this.clock.now()}`));
  }

  /** Whoever is active needs a new access token every few minutes, so no other request need note it. */
  private async replyFor(
    id: string,
    refreshToken: string,
    user: SessionReply['user'],
  ): Promise<SessionReply> {
    await this.activity.note(user.id);
    return { accessToken: this.accessTokens.issue(id), refreshToken, user };
  }

  private async endWhere(condition: Sql): Promise<void> {
    const ended = await this.db.all<{ id: string }>(
      sql`DELETE FROM sessions WHERE ${condition} RETURNING id`,
    );
    for (const { id } of ended) this.live.sessionEnded(id);
  }
}

function heldBy(sessionId: string, refreshToken: string): Sql {
  return sql`id = ${sessionId} AND ${hashOf(refreshToken)} IN ("tokenHash", "previousTokenHash")`;
}
