import { isShieldedPlayer } from '@cantera/domain/profiles/age';
import { Injectable } from '@nestjs/common';
import { randomBytes } from 'node:crypto';
import sql from 'sql-template-tag';
import { Database } from '../common/database/database';
import { found, Problem } from '../common/problem';
import type { Viewer } from '../common/viewer';

/** Hexadecimal, because chat apps drop a link's last character if it is punctuation. */
const newToken = (): string => randomBytes(16).toString('hex');
export const isToken = (text: string): boolean => /^[0-9a-f]{32}$/.test(text);

const adultsOnly = (): Problem =>
  new Problem(403, 'adults_only', {
    es: 'Solo los mayores de edad pueden tener una página pública.',
    en: 'Only adults can have a public page.',
  });

@Injectable()
export class ShareLinksService {
  constructor(private readonly db: Database) {}

  async tokenOf(owner: Viewer): Promise<string | undefined> {
    const link = await this.db.one<{ token: string }>(
      sql`SELECT token FROM share_links WHERE "userId" = ${owner.id}`,
    );
    return link?.token;
  }

  /** Gives the token that the owner already has, if any. */
  async make(owner: Viewer): Promise<string> {
    if (isShieldedPlayer(owner.today, owner)) throw adultsOnly();
    return this.db.transaction(async () => {
      await this.db.run(
        sql`INSERT INTO share_links ("userId", token) VALUES (${owner.id}, ${newToken()}) ON CONFLICT DO NOTHING`,
      );
      return found(await this.tokenOf(owner));
    });
  }

  async revoke(owner: Viewer): Promise<void> {
    await this.db.run(sql`DELETE FROM share_links WHERE "userId" = ${owner.id}`);
  }
}
