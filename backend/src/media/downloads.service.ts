import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { AccessTokens } from '../auth/access-tokens';
import { Database } from '../common/database/database';
import { found, notAllowed } from '../common/problem';
import type { Upload } from './entities/upload.entity';

@Injectable()
export class DownloadsService {
  constructor(
    private readonly db: Database,
    private readonly accessTokens: AccessTokens,
  ) {}

  /** Photos and videos need no token, since image and video elements send none. ID documents need a moderator's. */
  async headersFor(key: string, accessToken: string): Promise<Record<string, string>> {
    const { kind, contentType } = found(
      await this.db.one<Pick<Upload, 'kind' | 'contentType'>>(sql`
        SELECT u.kind, u."contentType" FROM uploads u JOIN profiles p ON p."userId" = u."ownerId"
        WHERE u.id = ${key} AND u.ready = TRUE AND (p.hidden = FALSE OR u.kind = 'id_document')`),
    );
    if (kind !== 'id_document')
      return { 'Content-Type': contentType, 'Cache-Control': 'private, max-age=31536000, immutable' };
    if ((await this.accessTokens.viewerOf(accessToken)).accountType !== 'moderator') throw notAllowed();
    return { 'Content-Type': contentType, 'Cache-Control': 'no-store' };
  }
}
