import type { Page } from '@cantera/domain/common/replies';
import { AlertClosing, ConfirmationAnswer, ConfirmationsQuery } from '@cantera/domain/history/inputs';
import type {
  ClubMember,
  ConfirmationRequest,
  HistoryAlert,
  HistoryEntry,
} from '@cantera/domain/history/replies';
import { PageQuery } from '@cantera/domain/input/page-query';
import { Body, Controller, Get, HttpCode, Patch, Post, Query } from '@nestjs/common';
import { Allow, EVERY_ACCOUNT, SignedIn } from '../common/http/access';
import { IdParam } from '../common/http/params';
import type { Viewer } from '../common/viewer';
import { ClubMembers } from './club-members';
import { ConfirmationsService } from './confirmations.service';
import { HistoryAlerts } from './history-alerts';

@Controller()
export class HistoryTrustController {
  constructor(
    private readonly confirmations: ConfirmationsService,
    private readonly members: ClubMembers,
    private readonly alerts: HistoryAlerts,
  ) {}

  @Post('me/history/:id/confirmation')
  @HttpCode(200)
  ask(@SignedIn() viewer: Viewer, @IdParam() id: string): Promise<HistoryEntry> {
    return this.confirmations.ask(viewer, id);
  }

  @Get('me/confirmations')
  @Allow('club')
  requests(
    @SignedIn() viewer: Viewer,
    @Query() query: ConfirmationsQuery,
  ): Promise<Page<ConfirmationRequest>> {
    return this.confirmations.queue(viewer, query);
  }

  @Patch('confirmations/:entryId')
  @Allow('club')
  answer(
    @SignedIn() viewer: Viewer,
    @IdParam('entryId') id: string,
    @Body() answer: ConfirmationAnswer,
  ): Promise<HistoryEntry> {
    return this.confirmations.answer(viewer, id, answer);
  }

  @Get('clubs/:id/members')
  @Allow(...EVERY_ACCOUNT)
  listMembers(
    @SignedIn() viewer: Viewer,
    @IdParam() id: string,
    @Query() { cursor }: PageQuery,
  ): Promise<Page<ClubMember>> {
    return this.members.list(viewer, id, cursor);
  }

  @Get('staff/history-alerts')
  @Allow('moderator')
  listAlerts(@SignedIn() viewer: Viewer, @Query() { cursor }: PageQuery): Promise<Page<HistoryAlert>> {
    return this.alerts.queue(viewer, cursor);
  }

  @Post('staff/history-alerts/:id/close')
  @Allow('moderator')
  @HttpCode(204)
  closeAlert(
    @SignedIn() viewer: Viewer,
    @IdParam() id: string,
    @Body() { version }: AlertClosing,
  ): Promise<void> {
    return this.alerts.close(viewer, id, version);
  }
}
