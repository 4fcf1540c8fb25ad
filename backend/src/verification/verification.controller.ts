import type { Page } from '@cantera/domain/common/replies';
import { ReasonInput } from '@cantera/domain/moderation/inputs';
import {
  VerificationDecision,
  VerificationInput,
  VerificationQuery,
} from '@cantera/domain/verification/inputs';
import type {
  OwnVerification,
  QueuedVerification,
  VerificationRequest,
} from '@cantera/domain/verification/replies';
import { Body, Controller, Get, HttpCode, Patch, Post, Query } from '@nestjs/common';
import { Allow, SignedIn } from '../common/http/access';
import { Keyed, type Once } from '../common/http/once';
import { IdParam } from '../common/http/params';
import type { Viewer } from '../common/viewer';
import { BadgeRevocationService } from './badge-revocation.service';
import { OwnVerificationService } from './own-verification.service';
import { VerificationQueueService } from './verification-queue.service';

@Controller()
export class VerificationController {
  constructor(
    private readonly own: OwnVerificationService,
    private readonly queue: VerificationQueueService,
    private readonly badges: BadgeRevocationService,
  ) {}

  @Get('me/verification')
  read(@SignedIn() viewer: Viewer): Promise<OwnVerification> {
    return this.own.read(viewer);
  }

  @Post('me/verification')
  submit(
    @SignedIn() viewer: Viewer,
    @Body() input: VerificationInput,
    @Keyed() once: Once,
  ): Promise<VerificationRequest> {
    return once(
      () => this.own.submit(viewer, input),
      (id) => this.own.one(id),
    );
  }

  @Get('staff/verifications')
  @Allow('moderator')
  list(@SignedIn() viewer: Viewer, @Query() query: VerificationQuery): Promise<Page<QueuedVerification>> {
    return this.queue.list(viewer, query);
  }

  @Patch('staff/verifications/:id')
  @Allow('moderator')
  decide(
    @SignedIn() viewer: Viewer,
    @IdParam() id: string,
    @Body() decision: VerificationDecision,
  ): Promise<QueuedVerification> {
    return this.queue.decide(viewer, id, decision);
  }

  @Post('staff/badges/:userId/revoke')
  @Allow('moderator')
  @HttpCode(204)
  revoke(
    @SignedIn() viewer: Viewer,
    @IdParam('userId') userId: string,
    @Body() input: ReasonInput,
  ): Promise<void> {
    return this.badges.revoke(viewer, userId, input);
  }
}
