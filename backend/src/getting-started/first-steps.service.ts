import type { FirstStepList, FirstStepName } from '@cantera/domain/sharing/replies';
import { Injectable } from '@nestjs/common';
import sql, { join, raw, type Sql } from 'sql-template-tag';
import { Database } from '../common/database/database';
import { found } from '../common/problem';
import type { Viewer } from '../common/viewer';

/** What ticks each step off, for a `profiles` row aliased `p`. */
const IS_DONE: Record<FirstStepName, Sql> = {
  photo: sql`p."photoKey" IS NOT NULL`,
  career: sql`p.career IS NOT NULL`,
  offers: sql`EXISTS (SELECT 1 FROM opens WHERE "userId" = p."userId" AND kind = 'offer')
    OR EXISTS (SELECT 1 FROM applications WHERE "applicantId" = p."userId")`,
  firstOffer: sql`EXISTS (SELECT 1 FROM offers WHERE "clubId" = p."userId" AND status <> 'draft')`,
  verification: sql`p.verified OR EXISTS (SELECT 1 FROM verifications WHERE "userId" = p."userId" AND status = 'pending')`,
  recoveryCode: sql`EXISTS (SELECT 1 FROM recovery_codes WHERE "userId" = p."userId")`,
};

const FOR_PERSON: FirstStepName[] = ['photo', 'career', 'offers', 'recoveryCode'];
const FOR_CLUB: FirstStepName[] = ['photo', 'firstOffer', 'verification', 'recoveryCode'];

@Injectable()
export class FirstStepsService {
  constructor(private readonly db: Database) {}

  async of({ id, accountType }: Viewer): Promise<FirstStepList> {
    const names = accountType === 'club' ? FOR_CLUB : FOR_PERSON;
    const columns = names.map((name) => sql`(${IS_DONE[name]}) AS ${raw(`"${name}"`)}`);
    const row = found(
      await this.db.one<Record<FirstStepName, boolean | 0 | 1>>(
        sql`SELECT ${join(columns)} FROM profiles p WHERE p."userId" = ${id}`,
      ),
    );
    return { items: names.map((name) => ({ name, done: Boolean(row[name]) })) };
  }
}
