import { Module } from '@nestjs/common';
import { CommonModule } from '../common/common.module';
import { HistoryModule } from '../history/history.module';
import { MediaModule } from '../media/media.module';
import { ProfilesModule } from '../profiles/profiles.module';
import { IdentityChanges } from './identity-changes';
import { OwnVerificationService } from './own-verification.service';
import { VerificationQueueService } from './verification-queue.service';
import { VerificationController } from './verification.controller';

@Module({
  imports: [CommonModule, HistoryModule, MediaModule, ProfilesModule],
  controllers: [VerificationController],
  providers: [IdentityChanges, OwnVerificationService, VerificationQueueService],
  exports: [IdentityChanges],
})
export class VerificationModule {}
