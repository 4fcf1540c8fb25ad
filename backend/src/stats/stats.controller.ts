import { SeasonStatsInput } from '@cantera/domain/history/stat-inputs';
import type { StatList } from '@cantera/domain/history/replies';
import { Body, Controller, Get, Put } from '@nestjs/common';
import { SignedIn } from '../common/http/access';
import type { Viewer } from '../common/viewer';
import { StatsService } from './stats.service';

@Controller('me/stats')
export class StatsController {
  constructor(private readonly stats: StatsService) {}

  @Get()
  async list(@SignedIn() viewer: Viewer): Promise<StatList> {
    return { items: await this.stats.of(viewer.id) };
  }

  @Put()
  async saveLine(@SignedIn() viewer: Viewer, @Body() input: SeasonStatsInput): Promise<StatList> {
    return { items: await this.stats.saveLine(viewer, input) };
  }
}
