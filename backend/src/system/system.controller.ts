import { REGIONS } from '@cantera/domain/catalog/regions';
import type { AboutReply, CatalogReply } from '@cantera/domain/catalog/replies';
import { SPECIALTIES, SPORT_CATALOGS } from '@cantera/domain/catalog/sports';
import { Controller, Get, Req } from '@nestjs/common';
import { SkipThrottle } from '@nestjs/throttler';
import { millisecondsInSecond } from 'date-fns/constants';
import type { Request } from 'express';
import sql from 'sql-template-tag';
import { Database } from '../common/database/database';
import { Public } from '../common/http/access';
import { originOf } from '../common/http/origin';
import { Config } from '../config/config';

@Controller()
@Public()
export class SystemController {
  private databaseAnsweredAt = -Infinity;

  constructor(
    private readonly db: Database,
    private readonly config: Config,
  ) {}

  /** Ready means that the database has answered within the last second, so polling this route puts no load on it. */
  @Get('health')
  @SkipThrottle()
  async health(): Promise<{ status: 'ok' }> {
    if (performance.now() - this.databaseAnsweredAt > millisecondsInSecond) {
      await this.db.one(sql`SELECT 1`);
      this.databaseAnsweredAt = performance.now();
    }
    return { status: 'ok' };
  }

  @Get('catalog')
  catalog(): CatalogReply {
    return { sports: SPORT_CATALOGS, specialties: SPECIALTIES, regions: REGIONS };
  }

  @Get('about')
  about(@Req() request: Request): AboutReply {
    return {
      contactEmail: this.config.contactEmail,
      minPlayerAge: this.config.minPlayerAge,
      origin: originOf(request, this.config),
    };
  }
}
