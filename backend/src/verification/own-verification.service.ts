import { badgeFaults, type VerificationInput } from '@cantera/domain/verification/inputs';
import type { OwnVerification, VerificationRequest } from '@cantera/domain/verification/replies';
import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { AccountLifecycle } from '../common/account-lifecycle';
import { Database } from '../common/database/database';
import { found, Problem, refuseFaults } from '../common/problem';
import type { Viewer } from '../common/viewer';
import { MediaClaims } from '../media/media-claims';
import { Profile } from '../profiles/entities/profile.entity';
import { Verification } from './entities/verification.entity';
import { IdentityChanges } from './identity-changes';
import { lacksDocument, pendingRow, toRequest } from './verification-rows';

@Injectable()
export class OwnVerificationService {
  constructor(
    private readonly db: Database,
    private readonly media: MediaClaims,
    private readonly identityChanges: IdentityChanges,
    lifecycle: AccountLifecycle,
  ) {
    lifecycle.on(['suspended', 'deleted'], (accountId) => identityChanges.dropPending(accountId));
  }

  async read(viewer: Viewer): Promise<OwnVerification> {
    const latest = await this.latestOf(viewer.id);
    return { verified: viewer.verified, latest: latest ? toRequest(latest) : null };
  }

  /** While a minor's new birth date waits for an ID photo, the document goes to that request. */
  submit(viewer: Viewer, input: VerificationInput): Promise<VerificationRequest> {
    return this.db.transaction(async () => {
      await this.db.lockAccounts(viewer.id);
      const profile = found(await this.db.orm.findOneBy(Profile, { userId: viewer.id, hidden: false }));
      const pending = await this.identityChanges.pendingFor(viewer.id);
      const { docKey, licenceNumber = null } = input;
      if (pending && lacksDocument(pending)) {
        await this.media.claim(viewer.id, 'id_document', docKey, 'docKey');
        await this.db.orm.update(Verification, pending.id, { docKey });
        return toRequest({ ...pending, docKey });
      }
      refuseFaults(badgeFaults(input));
      if (profile.verified) {
        throw new Problem(409, 'already_verified', {
          es: 'Tu cuenta ya está verificada.',
          en: 'Your account is already verified.',
        });
      }
      if (pending) {
        throw new Problem(409, 'verification_pending', {
          es: 'Ya tienes una solicitud en revisión.',
          en: 'You already have a request under review.',
        });
      }
      await this.media.claim(viewer.id, 'id_document', docKey, 'docKey');
      const row = { ...pendingRow(viewer.id, 'badge', profile, viewer.now), docKey, licenceNumber };
      await this.db.orm.insert(Verification, row);
      return toRequest(row);
    });
  }

  async one(id: string): Promise<VerificationRequest> {
    return toRequest(found(await this.db.orm.findOneBy(Verification, { id })));
  }

  private latestOf(userId: string): Promise<Verification | undefined> {
    return this.db.one(sql`SELECT * FROM verifications WHERE "userId" = ${userId} ORDER BY id DESC LIMIT 1`);
  }
}
