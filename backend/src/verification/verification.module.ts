import { Module } from '@nestjs/common';
import { HistoryModule } from '../history/history.module';
import { MediaModule } from '../media/media.module';
import { IdentityChanges } from './identity-changes';
import { OwnVerificationService } from './own-verification.service';
import { VerificationQueueService } from './verification-queue.service';
import { VerificationController } from './verification.controller';

@Module({
  imports: [HistoryModule, MediaModule],
  controllers: [VerificationController],
  providers: [IdentityChanges, OwnVerificationService, VerificationQueueService],
  exports: [IdentityChanges],
})
export class VerificationModule {}
