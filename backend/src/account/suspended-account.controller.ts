import { SignInInput } from '@cantera/domain/accounts/inputs';
import { Body, Controller, HttpCode, Post } from '@nestjs/common';
import { SignInLimits } from '../auth/sign-in-limits';
import { Public } from '../common/http/access';
import { OwnAccountService } from './own-account.service';

@Controller('auth')
@Public()
export class SuspendedAccountController {
  constructor(private readonly account: OwnAccountService) {}

  @Post('delete')
  @HttpCode(204)
  @SignInLimits()
  delete(@Body() input: SignInInput): Promise<void> {
    return this.account.deleteSuspended(input);
  }
}
