import { homeRegion } from '@cantera/domain/catalog/regions';
import { planInForce } from '@cantera/domain/plans/limits';
import { Injectable } from '@nestjs/common';
import { JwtService } from '@nestjs/jwt';
import { millisecondsToSeconds } from 'date-fns/millisecondsToSeconds';
import sql from 'sql-template-tag';
import { Clock, dateIn } from '../common/clock';
import { Database } from '../common/database/database';
import { columnsOf, type RawRow } from '../common/database/rows';
import { signedOut } from '../common/problem';
import type { Viewer } from '../common/viewer';
import type { Profile } from '../profiles/entities/profile.entity';

const LIFETIME_SECONDS = 15 * 60;
const TOKENS_REMEMBERED = 20_000;

interface Claims {
  sid: string;
  exp: number;
}

const VIEWER_FIELDS = [
  'userId',
  'username',
  'accountType',
  'country',
  'region',
  'sport',
  'birthDate',
  'positionCode',
  'secondPositionCode',
  'proRole',
  'categoryCode',
  'level',
  'branch',
  'verified',
  'plan',
  'planRenewsAt',
] as const;
const VIEWER_COLUMNS = columnsOf('p', VIEWER_FIELDS);
type ViewerRow = Pick<RawRow<Profile>, (typeof VIEWER_FIELDS)[number]>;

@Injectable()
export class AccessTokens {
  private readonly verified = new Map<string, Claims>();

  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly jwt: JwtService,
  ) {}

  issue(sessionId: string): string {
    const iat = millisecondsToSeconds(this.clock.now());
    return this.jwt.sign({ sid: sessionId, iat, exp: iat + LIFETIME_SECONDS });
  }

  /** The session is looked up each time, so that signing out, a suspension or a deletion takes effect at once. */
  async viewerOf(accessToken: string): Promise<Viewer> {
    const now = this.clock.now();
    const sessionId = this.sessionIdOf(accessToken, now);
    const row = await this.db.one<ViewerRow>(sql`
      SELECT ${VIEWER_COLUMNS} FROM sessions s JOIN profiles p ON p."userId" = s."userId" WHERE s.id = ${sessionId}`);
    if (!row) throw signedOut();
    const { userId, planRenewsAt, ...fields } = row;
    return {
      ...fields,
      id: userId,
      sessionId,
      verified: Boolean(row.verified),
      plan: planInForce(row, now),
      now,
      today: dateIn(homeRegion(row).timeZone, now),
    };
  }

  /** A token comes again and again for its 15 minutes, and its signature need only be checked once. */
  private sessionIdOf(accessToken: string, now: number): string {
    const { sid, exp } = this.verified.get(accessToken) ?? this.verify(accessToken);
    if (millisecondsToSeconds(now) >= exp) throw signedOut();
    return sid;
  }

  private verify(accessToken: string): Claims {
    try {
      const claims = this.jwt.verify<Claims>(accessToken, { algorithms: ['HS256'], ignoreExpiration: true });
      if (this.verified.size >= TOKENS_REMEMBERED) this.verified.clear();
      this.verified.set(accessToken, claims);
      return claims;
    } catch {
      throw signedOut();
    }
  }
}
