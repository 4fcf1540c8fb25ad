import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { AccessTokens } from '../auth/access-tokens';
import { Clock } from '../common/clock';
import { Database } from '../common/database/database';
import type { RawRow } from '../common/database/rows';
import { found, notAllowed, notFound } from '../common/problem';
import type { Upload } from './entities/upload.entity';
import { CLEAN_IMAGE_TYPE } from './images';
import type { Variant } from './media-files';
import { VideoAddresses } from './video-addresses';

type Row = Pick<Upload, 'id' | 'kind' | 'contentType' | 'holds'> & {
  ownerShown: RawRow<Upload>['ready'] | null;
};

interface Credentials {
  accessToken: string;
  pass: string;
}

const YEAR_SECONDS = 31_536_000;

/**
 * Image and video elements send no token, so a photo needs only its key, and a video the pass in its address.
 * ID documents, and whatever only a report still holds, need a moderator's token.
 */
@Injectable()
export class DownloadsService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly accessTokens: AccessTokens,
    private readonly addresses: VideoAddresses,
  ) {}

  async headersFor(key: string, variant: Variant, credentials: Credentials): Promise<Record<string, string>> {
    const upload = found(
      await this.db.one<Row>(sql`
        SELECT u.id, u.kind, u."contentType", u.holds, NOT p.hidden AS "ownerShown"
        FROM uploads u LEFT JOIN profiles p ON p."userId" = u."ownerId" WHERE u.id = ${key} AND u.ready = TRUE`),
    );
    const seconds = this.secondsOpen(upload, credentials.pass);
    if (!seconds) await this.checkModerator(upload, credentials.accessToken);
    return {
      'Content-Type': variant === 'thumbnail' ? CLEAN_IMAGE_TYPE : upload.contentType,
      'Cache-Control': seconds ? `private, max-age=${seconds}, immutable` : 'no-store',
    };
  }

  private secondsOpen({ id, kind, ownerShown }: Row, pass: string): number {
    if (!ownerShown || kind === 'id_document') return 0;
    if (kind === 'photo') return YEAR_SECONDS;
    return Math.floor(this.addresses.millisecondsLeft(id, pass, this.clock.now()) / 1000);
  }

  /** No one else may learn that something has been reported, so they get the answer for what does not exist. */
  private async checkModerator({ kind, holds }: Row, accessToken: string): Promise<void> {
    const isDocument = kind === 'id_document';
    if (!isDocument && !(holds > 0 && accessToken)) throw notFound();
    const { accountType } = await this.accessTokens.viewerOf(accessToken);
    if (accountType !== 'moderator') throw isDocument ? notAllowed() : notFound();
  }
}
