import type { PasswordInput, PasswordChange, SignInInput } from '@cantera/domain/accounts/inputs';
import type { Wording } from '@cantera/domain/common/wording';
import { Injectable } from '@nestjs/common';
import { AccountsService } from '../auth/accounts.service';
import { User } from '../profiles/entities/user.entity';
import { Passwords } from '../auth/passwords';
import { Clock } from '../common/clock';
import { Database } from '../common/database/database';
import { Problem } from '../common/problem';
import type { Viewer } from '../common/viewer';
import { AccountStanding } from './account-standing';

const WRONG_PASSWORD: Wording = { es: 'La contraseña no es correcta.', en: 'The password is wrong.' };

/** Not a 401, which the app would take for the end of the session. */
const wrongPassword = (field: string): Problem =>
  new Problem(403, 'wrong_password', WRONG_PASSWORD, { faults: { [field]: WRONG_PASSWORD } });

@Injectable()
export class OwnAccountService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly accounts: AccountsService,
    private readonly passwords: Passwords,
    private readonly standing: AccountStanding,
  ) {}

  async changePassword(viewer: Viewer, { currentPassword, newPassword }: PasswordChange): Promise<void> {
    const newHash = await this.passwords.hash(newPassword);
    await this.withPassword(viewer, currentPassword, 'currentPassword', () =>
      this.accounts.replacePassword(viewer.id, newHash, viewer.sessionId),
    );
  }

  delete(viewer: Viewer, { password }: PasswordInput): Promise<void> {
    return this.withPassword(viewer, password, 'password', () =>
      this.standing.close(viewer.id, 'deleted', viewer.now),
    );
  }

  /** A suspended account has no session, so it deletes itself with what it would sign in with. */
  deleteSuspended(credentials: SignInInput): Promise<void> {
    return this.accounts.withCredentials(credentials, async ({ id, suspendedAt }) => {
      if (suspendedAt === null) {
        throw new Problem(403, 'not_suspended', {
          es: 'Esta cuenta no está suspendida. Inicia sesión para eliminarla.',
          en: 'This account is not suspended. Sign in to delete it.',
        });
      }
      await this.standing.close(id, 'deleted', this.clock.now());
    });
  }

  /** Checks the viewer's password, and runs `work` in a transaction that has locked the account. */
  async withPassword(
    { id }: Viewer,
    password: string,
    field: string,
    work: () => Promise<unknown>,
  ): Promise<void> {
    const passwordHash = (await this.db.orm.findOneBy(User, { id }))?.passwordHash;
    if (!(await this.passwords.matches(password, passwordHash))) throw wrongPassword(field);
    await this.db.transaction(async () => {
      // The password may have been changed during the hashing.
      await this.db.lockAccounts(id);
      if (!(await this.db.orm.existsBy(User, { id, passwordHash }))) throw wrongPassword(field);
      await work();
    });
  }
}
