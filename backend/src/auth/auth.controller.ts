import { RefreshTokenInput, SignInInput, SignUpInput } from '@cantera/domain/accounts/inputs';
import type { SessionReply } from '@cantera/domain/accounts/replies';
import { Body, Controller, HttpCode, Post } from '@nestjs/common';
import { Public } from '../common/http/access';
import { PerMinute } from '../common/http/rate-limit.guard';
import { AccountsService } from './accounts.service';
import { SessionsService } from './sessions.service';
import { SignInLimits } from './sign-in-limits';

@Controller('auth')
@Public()
export class AuthController {
  constructor(
    private readonly accounts: AccountsService,
    private readonly sessions: SessionsService,
  ) {}

  // Room for a whole squad on one Wi-Fi, mistakes included.
  @Post('signup')
  @PerMinute(100)
  signUp(@Body() input: SignUpInput): Promise<SessionReply> {
    return this.accounts.signUp(input);
  }

  @Post('login')
  @HttpCode(200)
  @SignInLimits()
  signIn(@Body() input: SignInInput): Promise<SessionReply> {
    return this.accounts.signIn(input);
  }

  @Post('refresh')
  @HttpCode(200)
  refresh(@Body() { refreshToken }: RefreshTokenInput): Promise<SessionReply> {
    return this.sessions.refresh(refreshToken);
  }

  @Post('logout')
  @HttpCode(204)
  signOut(@Body() { refreshToken }: RefreshTokenInput): Promise<void> {
    return this.sessions.end(refreshToken);
  }
}
