import { Module } from '@nestjs/common';
import { CommonModule } from '../common/common.module';
import { HistoryModule } from '../history/history.module';
import { MediaModule } from '../media/media.module';
import { NotificationsModule } from '../notifications/notifications.module';
import { ProfilesModule } from '../profiles/profiles.module';
import { BadgeRevocationService } from './badge-revocation.service';
import { IdentityChanges } from './identity-changes';
import { OwnVerificationService } from './own-verification.service';
import { VerificationQueueService } from './verification-queue.service';
import { VerificationController } from './verification.controller';

@Module({
  imports: [CommonModule, HistoryModule, MediaModule, NotificationsModule, ProfilesModule],
  controllers: [VerificationController],
  providers: [BadgeRevocationService, IdentityChanges, OwnVerificationService, VerificationQueueService],
  exports: [IdentityChanges],
})
export class VerificationModule {}
