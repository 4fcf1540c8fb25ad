import type { PlainDate } from '@cantera/domain/common/replies';
import type { Wording } from '@cantera/domain/common/wording';
import { isMinor } from '@cantera/domain/profiles/age';
import type { OwnProfile } from '@cantera/domain/profiles/replies';
import type { Identity } from '@cantera/domain/verification/replies';
import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { Database } from '../common/database/database';
import type { RawRow } from '../common/database/rows';
import { Problem } from '../common/problem';
import type { Viewer } from '../common/viewer';
import { MediaClaims } from '../media/media-claims';
import type { Profile } from '../profiles/entities/profile.entity';
import { Verification } from './entities/verification.entity';
import { lacksDocument, pendingRow } from './verification-rows';

type Holder = Pick<RawRow<Profile>, 'userId' | 'accountType' | 'verified' | 'displayName' | 'birthDate'>;

const BADGE_FIRST: Wording = {
  es: 'Podrás cambiar la fecha cuando se resuelva tu solicitud de verificación.',
  en: 'You can change the date once your verification request has been decided.',
};

const isSame = (one: Identity, other: Identity): boolean =>
  one.displayName === other.displayName && one.birthDate === other.birthDate;

const agesMinor = (from: PlainDate | null, to: PlainDate | null, today: PlainDate): boolean =>
  from !== null && to !== null && to < from && isMinor(today, from);

/** What waits for a moderator: a verified account's new name or birth date, and a date that makes a minor older. */
@Injectable()
export class IdentityChanges {
  constructor(
    private readonly db: Database,
    private readonly media: MediaClaims,
  ) {}

  /**
   * Gives the name and birth date to store now, and queues the rest. It joins the caller's transaction, which has
   * locked the account. Asking for what the profile already shows withdraws the change. Any other change replaces
   * the request, so that a moderator cannot approve text that they never saw.
   */
  async ask(profile: Holder, changes: Partial<Identity>, { now, today }: Viewer): Promise<Identity> {
    const shown = { displayName: profile.displayName, birthDate: profile.birthDate };
    if (changes.displayName === undefined && changes.birthDate === undefined) return shown;
    const pending = await this.pendingFor(profile.userId);
    const waiting = pending?.kind === 'badge' ? undefined : pending;
    const latest = waiting ?? profile;
    const { displayName = latest.displayName, birthDate = latest.birthDate } = changes;
    const wanted = { displayName, birthDate };

    const needsDocument = agesMinor(profile.birthDate, birthDate, today);
    if (needsDocument && pending !== waiting)
      throw new Problem(409, 'verification_pending', BADGE_FIRST, { faults: { birthDate: BADGE_FIRST } });
    const isFirstDate = profile.accountType === 'player' && profile.birthDate === null;
    if (!profile.verified) shown.displayName = displayName;
    if (isFirstDate || !(profile.verified || needsDocument)) shown.birthDate = birthDate;

    const settled = isSame(wanted, shown);
    if (waiting && !settled && isSame(wanted, waiting)) return shown;
    const docKey = needsDocument ? waiting?.docKey : undefined;
    if (waiting)
      await (docKey ? this.db.orm.delete(Verification, waiting.id) : this.dropPending(profile.userId));
    if (!settled) {
      const row = pendingRow(profile.userId, needsDocument ? 'birth_date' : 'change', wanted, now);
      await this.db.orm.insert(Verification, { ...row, docKey });
    }
    return shown;
  }

  async pendingOf(profile: Holder, today: PlainDate): Promise<OwnProfile['pendingIdentity']> {
    const canWait = profile.verified || isMinor(today, profile.birthDate);
    const waiting = canWait ? await this.pendingFor(profile.userId) : undefined;
    if (!waiting || waiting.kind === 'badge') return undefined;
    const { displayName, birthDate } = waiting;
    return {
      ...(displayName !== profile.displayName && { displayName }),
      ...(birthDate && birthDate !== profile.birthDate && { birthDate }),
      ...(lacksDocument(waiting) && { needsDocument: true }),
    };
  }

  /** An account has one request waiting at most, of any kind. */
  pendingFor(userId: string): Promise<Verification | undefined> {
    return this.db.one(sql`SELECT * FROM verifications WHERE "userId" = ${userId} AND status = 'pending'`);
  }

  async dropPending(userId: string): Promise<void> {
    const dropped = await this.db.one<Pick<Verification, 'docKey'>>(sql`
      DELETE FROM verifications WHERE "userId" = ${userId} AND status = 'pending' RETURNING "docKey"`);
    if (dropped?.docKey) await this.media.discard(dropped.docKey);
  }
}
