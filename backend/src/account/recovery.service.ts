import type { PasswordInput, RecoveryInput } from '@cantera/domain/accounts/inputs';
import type { RecoveryCodeReply, SessionReply } from '@cantera/domain/accounts/replies';
import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { AccountsService, BARRED, suspended, type Credentials } from '../auth/accounts.service';
import { Passwords } from '../auth/passwords';
import { SessionsService } from '../auth/sessions.service';
import { Database } from '../common/database/database';
import { Problem } from '../common/problem';
import type { Viewer } from '../common/viewer';
import { OwnAccountService } from './own-account.service';
import { hashOfRecoveryCode, newRecoveryCode } from './recovery-codes';

type Holder = Pick<Credentials, 'id' | 'suspensionReason' | 'username' | 'barred'>;

const wrongCode = (): Problem =>
  new Problem(401, 'wrong_credentials', {
    es: 'El correo o el código no son correctos. Cada código sirve una sola vez.',
    en: 'The e-mail or the code is wrong. Each code works only once.',
  });

@Injectable()
export class RecoveryService {
  constructor(
    private readonly db: Database,
    private readonly accounts: AccountsService,
    private readonly ownAccount: OwnAccountService,
    private readonly passwords: Passwords,
    private readonly sessions: SessionsService,
  ) {}

  /** Replaces the account's code, if it has one. */
  async makeCode(viewer: Viewer, { password }: PasswordInput): Promise<RecoveryCodeReply> {
    const code = newRecoveryCode();
    await this.ownAccount.withPassword(viewer, password, 'password', () =>
      this.db.run(sql`
        INSERT INTO recovery_codes ("userId", "codeHash") VALUES (${viewer.id}, ${hashOfRecoveryCode(code)})
        ON CONFLICT ("userId") DO UPDATE SET "codeHash" = excluded."codeHash"`),
    );
    return { code };
  }

  /** Replacing the password uses the code up, and ends every other session. */
  async recover({ email, code, password }: RecoveryInput): Promise<SessionReply> {
    const { id } = await this.holderOf(email, code);
    const passwordHash = await this.passwords.hash(password);
    return this.db.transaction(async () => {
      // Read again under the lock: the code may have been used during the hashing.
      await this.db.lockAccounts(id);
      const { username, barred, suspensionReason } = await this.holderOf(email, code);
      if (barred) throw suspended(suspensionReason ?? null);
      await this.accounts.replacePassword(id, passwordHash);
      return this.sessions.start({ id, username });
    });
  }

  private async holderOf(email: string, code: string): Promise<Holder> {
    const holder = await this.db.one<Holder>(sql`
      SELECT u.id, u."suspensionReason", p.username, ${BARRED}
      FROM users u JOIN profiles p ON p."userId" = u.id JOIN recovery_codes r ON r."userId" = u.id
      WHERE u.email = ${email} AND u."deletedAt" IS NULL AND r."codeHash" = ${hashOfRecoveryCode(code)}`);
    if (!holder) throw wrongCode();
    return holder;
  }
}
