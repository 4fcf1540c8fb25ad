import type { NewAccountInput, SignInInput, SignUpInput } from '@cantera/domain/accounts/inputs';
import type { SessionReply } from '@cantera/domain/accounts/replies';
import type { Wording } from '@cantera/domain/common/wording';
import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { Clock } from '../common/clock';
import { Database } from '../common/database/database';
import { newId } from '../common/ids';
import { Problem } from '../common/problem';
import { weekOf } from '../profiles/activity';
import { blankProfile, type ProfileBasics } from '../profiles/blank-profile';
import { Profile } from '../profiles/entities/profile.entity';
import { ProfileEvents } from '../profiles/profile-events';
import { UNSETTLED } from '../profiles/visibility';
import type { User } from '../profiles/entities/user.entity';
import { Passwords } from './passwords';
import { SessionsService } from './sessions.service';

const TAKEN: Record<'email' | 'username', Wording> = {
  email: { es: 'Ya hay una cuenta con este correo.', en: 'There is already an account with this e-mail.' },
  username: { es: 'Este nombre de usuario ya está en uso.', en: 'This username is taken.' },
};

const taken = (field: keyof typeof TAKEN): Problem =>
  new Problem(409, `${field}_taken`, TAKEN[field], { faults: { [field]: TAKEN[field] } });

const wrongCredentials = (): Problem =>
  new Problem(401, 'wrong_credentials', {
    es: 'El correo o la contraseña no son correctos.',
    en: 'The e-mail or the password is wrong.',
  });

export const suspended = (reason: string | null): Problem =>
  new Problem(
    403,
    'suspended',
    {
      es: `Esta cuenta está suspendida${reason ? `. Motivo: ${reason}` : ' por incumplir las condiciones de uso.'}`,
      en: `This account is suspended${reason ? `. Reason: ${reason}` : ' for breaking the terms of use.'}`,
    },
    { extra: { reason } },
  );

/** A column for the `users` row `u`: it is suspended, or was until a moment ago and is not yet shown again. */
export const BARRED = sql`(u."suspendedAt" IS NOT NULL OR u.id IN (${UNSETTLED})) AS barred`;

export type Credentials = User & { username: string; barred: boolean | 0 | 1 };

@Injectable()
export class AccountsService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly passwords: Passwords,
    private readonly sessions: SessionsService,
    private readonly profileEvents: ProfileEvents,
  ) {}

  async signUp(input: SignUpInput): Promise<SessionReply> {
    return this.sessions.start(await this.create(input));
  }

  async create(input: NewAccountInput & Omit<ProfileBasics, 'userId'>): Promise<SessionReply['user']> {
    const { email, username } = input;
    const passwordHash = await this.passwords.hash(input.password);
    return this.db.transaction(async () => {
      // Made here, so that accounts are stored in the order of their ids, which search relies on.
      const id = newId();
      const added = await this.db.run(sql`
        INSERT INTO users (id, email, "passwordHash", "createdAt") VALUES (${id}, ${email}, ${passwordHash}, ${this.clock.now()})
        ON CONFLICT DO NOTHING`);
      if (!added) throw taken('email');
      const profile = { ...blankProfile({ ...input, userId: id }), activeWeek: weekOf(this.clock.now()) };
      await this.db.orm.createQueryBuilder().insert().into(Profile).values(profile).orIgnore().execute();
      if (!(await this.db.orm.existsBy(Profile, { userId: id }))) throw taken('username');
      await this.profileEvents.announce(id);
      return { id, username };
    });
  }

  signIn(credentials: SignInInput): Promise<SessionReply> {
    return this.withCredentials(credentials, async (user) => {
      if (user.barred) throw suspended(user.suspensionReason ?? null);
      return this.sessions.start({ id: user.id, username: user.username });
    });
  }

  /** Checks an e-mail and a password, and runs `work` in a transaction that has locked their account. */
  async withCredentials<Result>(
    { email, password }: SignInInput,
    work: (user: Credentials) => Promise<Result>,
  ): Promise<Result> {
    const checked = await this.credentialsOf(email);
    const matches = await this.passwords.matches(password, checked?.passwordHash);
    if (!checked || !matches) throw wrongCredentials();
    return this.db.transaction(async () => {
      // Read again under the lock: the account may have been closed, or its password changed, during the hashing.
      await this.db.lockAccounts(checked.id);
      const user = await this.credentialsOf(email);
      if (user?.passwordHash !== checked.passwordHash) throw wrongCredentials();
      return work(user);
    });
  }

  /** For the operator. Gives false if no account has that e-mail. */
  async resetPassword({ email, password }: SignInInput): Promise<boolean> {
    const user = await this.credentialsOf(email);
    if (user) await this.replacePassword(user.id, await this.passwords.hash(password));
    return Boolean(user);
  }

  replacePassword(accountId: string, passwordHash: string, keptSessionId?: string): Promise<void> {
    return this.db.transaction(async () => {
      await this.db.run(sql`UPDATE users SET "passwordHash" = ${passwordHash} WHERE id = ${accountId}`);
      await this.db.run(sql`DELETE FROM recovery_codes WHERE "userId" = ${accountId}`);
      await this.sessions.endAllOf(accountId, keptSessionId);
    });
  }

  private credentialsOf(email: string): Promise<Credentials | undefined> {
    return this.db.one(sql`
      SELECT u.*, p.username, ${BARRED}
      FROM users u JOIN profiles p ON p."userId" = u.id WHERE u.email = ${email} AND u."deletedAt" IS NULL`);
  }
}
