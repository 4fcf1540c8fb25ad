import { PasswordInput, PasswordChange } from '@cantera/domain/accounts/inputs';
import { Body, Controller, Delete, HttpCode, Put } from '@nestjs/common';
import { Allow, EVERY_ACCOUNT, SignedIn } from '../common/http/access';
import { PerMinute } from '../common/http/rate-limit.guard';
import type { Viewer } from '../common/viewer';
import { OwnAccountService } from './own-account.service';

export const PASSWORD_TRIES = 10;

@Controller('me')
@Allow(...EVERY_ACCOUNT)
export class AccountController {
  constructor(private readonly account: OwnAccountService) {}

  @Put('password')
  @HttpCode(204)
  @PerMinute(PASSWORD_TRIES)
  changePassword(@SignedIn() viewer: Viewer, @Body() change: PasswordChange): Promise<void> {
    return this.account.changePassword(viewer, change);
  }

  @Delete()
  @HttpCode(204)
  @PerMinute(PASSWORD_TRIES)
  delete(@SignedIn() viewer: Viewer, @Body() input: PasswordInput): Promise<void> {
    return this.account.delete(viewer, input);
  }
}
