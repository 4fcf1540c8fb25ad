import { Module } from '@nestjs/common';
import { AuthModule } from '../auth/auth.module';
import { CommonModule } from '../common/common.module';
import { ProfilesModule } from '../profiles/profiles.module';
import { AccountEraser } from './account-eraser';
import { AccountStanding } from './account-standing';
import { AccountController } from './account.controller';
import { OwnAccountService } from './own-account.service';
import { RecoveryController } from './recovery.controller';
import { RecoveryService } from './recovery.service';
import { RedatedTies } from './redated-ties';
import { ShelvedTies } from './shelved-ties';
import { SuspendedAccountController } from './suspended-account.controller';

@Module({
  imports: [AuthModule, CommonModule, ProfilesModule],
  controllers: [AccountController, RecoveryController, SuspendedAccountController],
  providers: [AccountEraser, AccountStanding, OwnAccountService, RecoveryService, RedatedTies, ShelvedTies],
  exports: [AccountEraser, AccountStanding],
})
export class AccountModule {}
