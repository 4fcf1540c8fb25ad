import { Injectable } from '@nestjs/common';
import sql, { type Sql } from 'sql-template-tag';
import { isBetween } from '../chat/membership';
import { AccountLifecycle } from '../common/account-lifecycle';
import { Database } from '../common/database/database';
import { MediaClaims } from '../media/media-claims';
import type { Profile } from '../profiles/entities/profile.entity';
import { FrozenLook } from './entities/frozen-look.entity';

/** Keeps the names and photos of a pair as they were when a block parted them. Calls join the caller's transaction. */
@Injectable()
export class FrozenLooks {
  constructor(
    private readonly db: Database,
    private readonly media: MediaClaims,
    lifecycle: AccountLifecycle,
  ) {
    lifecycle.on(['erasing'], (accountId) => this.dropWhere(sql`"viewerId" = ${accountId}`));
  }

  async freeze(oneId: string, otherId: string): Promise<void> {
    const hasChat = await this.db.one(sql`SELECT 1 FROM conversations c WHERE ${isBetween(oneId, otherId)}`);
    const pair = await this.db.all<Pick<Profile, 'userId' | 'displayName' | 'photoKey'>>(
      sql`SELECT "userId", "displayName", "photoKey" FROM profiles WHERE "userId" IN (${oneId}, ${otherId})`,
    );
    for (const { userId, displayName, photoKey } of pair) {
      await this.db.orm.insert(FrozenLook, {
        viewerId: userId === oneId ? otherId : oneId,
        accountId: userId,
        displayName,
        photoKey: hasChat && photoKey ? await this.media.copyPhoto(photoKey) : null,
      });
    }
  }

  thaw(oneId: string, otherId: string): Promise<void> {
    return this.dropWhere(
      sql`"viewerId" IN (${oneId}, ${otherId}) AND "accountId" IN (${oneId}, ${otherId})`,
    );
  }

  private async dropWhere(condition: Sql): Promise<void> {
    const dropped = await this.db.all<Pick<FrozenLook, 'photoKey'>>(
      sql`DELETE FROM frozen_looks WHERE ${condition} RETURNING "photoKey"`,
    );
    for (const { photoKey } of dropped) if (photoKey) await this.media.discard(photoKey);
  }
}
