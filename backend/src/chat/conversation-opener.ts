import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { Database } from '../common/database/database';
import { newId } from '../common/ids';
import { found } from '../common/problem';
import type { Viewer } from '../common/viewer';

@Injectable()
export class ConversationOpener {
  constructor(private readonly db: Database) {}

  /** Makes or reuses the pair's conversation for an application, and gives its id. */
  async forOffer(applicant: Viewer, clubId: string, offerId: string): Promise<string> {
    const [firstId, secondId] = [applicant.id, clubId].sort();
    const conversation = await this.db.one<{ id: string }>(sql`
      INSERT INTO conversations (id, "firstId", "secondId", "offerId", "lastMessageAt")
      VALUES (${newId()}, ${firstId}, ${secondId}, ${offerId}, ${applicant.now})
      ON CONFLICT ("firstId", "secondId") DO UPDATE
        SET "offerId" = excluded."offerId", "lastMessageAt" = excluded."lastMessageAt"
      RETURNING id`);
    return found(conversation).id;
  }
}
