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
  forOffer(applicant: Viewer, clubId: string, offerId: string): Promise<string> {
    return this.open(applicant, clubId, offerId);
  }

  /** The caller has checked that the viewer may start it. */
  async open(viewer: Viewer, otherId: string, offerId: string | null = null): Promise<string> {
    const [firstId, secondId] = [viewer.id, otherId].sort();
    const conversation = await this.db.one<{ id: string }>(sql`
      INSERT INTO conversations (id, "firstId", "secondId", "offerId", "lastMessageAt", "lastSequence", "firstUnread", "secondUnread")
      VALUES (${newId()}, ${firstId}, ${secondId}, ${offerId}, ${viewer.now}, 0, 0, 0)
      ON CONFLICT ("firstId", "secondId") DO UPDATE
        SET "offerId" = COALESCE(excluded."offerId", conversations."offerId"), "lastMessageAt" = excluded."lastMessageAt"
      RETURNING id`);
    return found(conversation).id;
  }
}
