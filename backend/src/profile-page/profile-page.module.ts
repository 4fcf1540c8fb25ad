import { Module } from '@nestjs/common';
import { HistoryModule } from '../history/history.module';
import { MediaModule } from '../media/media.module';
import { VerificationModule } from '../verification/verification.module';
import { OwnProfileService } from './own-profile.service';
import { ProfilePageService } from './profile-page.service';
import { ProfileViews } from './profile-views';
import { ProfilesController } from './profile-page.controller';

@Module({
  imports: [HistoryModule, MediaModule, VerificationModule],
  controllers: [ProfilesController],
  providers: [OwnProfileService, ProfilePageService, ProfileViews],
})
export class ProfilesModule {}
