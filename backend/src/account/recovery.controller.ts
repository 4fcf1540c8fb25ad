import { PasswordInput, RecoveryInput } from '@cantera/domain/accounts/inputs';
import type { RecoveryCodeReply, SessionReply } from '@cantera/domain/accounts/replies';
import { Body, Controller, HttpCode, Post } from '@nestjs/common';
import { SignInLimits } from '../auth/sign-in-limits';
import { Allow, EVERY_ACCOUNT, Public, SignedIn } from '../common/http/access';
import { PerMinute } from '../common/http/rate-limit.guard';
import type { Viewer } from '../common/viewer';
import { PASSWORD_TRIES } from './account.controller';
import { RecoveryService } from './recovery.service';

@Controller()
export class RecoveryController {
  constructor(private readonly recovery: RecoveryService) {}

  @Post('me/recovery-code')
  @Allow(...EVERY_ACCOUNT)
  @PerMinute(PASSWORD_TRIES)
  makeCode(@SignedIn() viewer: Viewer, @Body() input: PasswordInput): Promise<RecoveryCodeReply> {
    return this.recovery.makeCode(viewer, input);
  }

  @Post('auth/recover')
  @Public()
  @HttpCode(200)
  @SignInLimits()
  recover(@Body() input: RecoveryInput): Promise<SessionReply> {
    return this.recovery.recover(input);
  }
}
