import { Module } from '@nestjs/common';
import { AuthModule } from '../auth/auth.module';
import { AccountEraser } from './account-eraser';
import { AccountStanding } from './account-standing';
import { AccountController } from './account.controller';
import { OwnAccountService } from './own-account.service';
import { ShelvedTies } from './shelved-ties';

@Module({
  imports: [AuthModule],
  controllers: [AccountController],
  providers: [AccountEraser, AccountStanding, OwnAccountService, ShelvedTies],
  exports: [AccountStanding],
})
export class AccountModule {}
