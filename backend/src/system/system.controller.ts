import { REGIONS } from '@cantera/domain/catalog/regions';
import type { AboutReply, CatalogReply } from '@cantera/domain/catalog/replies';
import { SPECIALTIES, SPORT_CATALOGS } from '@cantera/domain/catalog/sports';
import { Controller, Get } from '@nestjs/common';
import { SkipThrottle } from '@nestjs/throttler';
import sql from 'sql-template-tag';
import { Database } from '../common/database/database';
import { Public } from '../common/http/access';
import { Config } from '../config/config';

@Controller()
@Public()
export class SystemController {
  constructor(
    private readonly db: Database,
    private readonly config: Config,
  ) {}

  /** Ready means that the database answers. */
  @Get('health')
  @SkipThrottle()
  async health(): Promise<{ status: 'ok' }> {
    await this.db.one(sql`SELECT 1`);
    return { status: 'ok' };
  }

  @Get('catalog')
  catalog(): CatalogReply {
    return { sports: SPORT_CATALOGS, specialties: SPECIALTIES, regions: REGIONS };
  }

  @Get('about')
  about(): AboutReply {
    return { contactEmail: this.config.contactEmail, minPlayerAge: this.config.minPlayerAge };
  }
}
