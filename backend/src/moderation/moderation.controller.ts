import type { Page } from '@cantera/domain/common/replies';
import { PageQuery } from '@cantera/domain/input/page-query';
import { ReportDecision, ReportInput, ReportQuery } from '@cantera/domain/moderation/inputs';
import type { FiledReport, QueuedReport, Suspension } from '@cantera/domain/moderation/replies';
import { Body, Controller, Delete, Get, HttpCode, Patch, Post, Query } from '@nestjs/common';
import { Allow, SignedIn } from '../common/http/access';
import { Keyed, type Once } from '../common/http/once';
import { IdParam } from '../common/http/params';
import { PerMinute } from '../common/http/rate-limit.guard';
import type { Viewer } from '../common/viewer';
import { ReportQueueService } from './report-queue.service';
import { ReportsService } from './reports.service';
import { SuspensionsService } from './suspensions.service';

@Controller()
export class ModerationController {
  constructor(
    private readonly reports: ReportsService,
    private readonly queue: ReportQueueService,
    private readonly suspensions: SuspensionsService,
  ) {}

  @Post('reports')
  @PerMinute(30)
  file(@SignedIn() viewer: Viewer, @Body() input: ReportInput, @Keyed() once: Once): Promise<FiledReport> {
    return once(
      () => this.reports.file(viewer, input),
      (id) => this.reports.filed(id),
    );
  }

  @Get('staff/reports')
  @Allow('moderator')
  list(@SignedIn() viewer: Viewer, @Query() query: ReportQuery): Promise<Page<QueuedReport>> {
    return this.queue.list(viewer, query);
  }

  @Patch('staff/reports/:id')
  @Allow('moderator')
  decide(
    @SignedIn() viewer: Viewer,
    @IdParam() id: string,
    @Body() decision: ReportDecision,
  ): Promise<QueuedReport> {
    return this.queue.decide(viewer, id, decision);
  }

  @Get('staff/suspensions')
  @Allow('moderator')
  suspended(@SignedIn() viewer: Viewer, @Query() { cursor }: PageQuery): Promise<Page<Suspension>> {
    return this.suspensions.inForce(viewer, cursor);
  }

  @Delete('staff/suspensions/:userId')
  @Allow('moderator')
  @HttpCode(204)
  lift(@SignedIn() viewer: Viewer, @IdParam('userId') userId: string): Promise<void> {
    return this.suspensions.lift(viewer, userId);
  }
}
