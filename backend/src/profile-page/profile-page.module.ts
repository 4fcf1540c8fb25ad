import { Module } from '@nestjs/common';
import { HistoryModule } from '../history/history.module';
import { MediaModule } from '../media/media.module';
import { NotificationsModule } from '../notifications/notifications.module';
import { PlansModule } from '../plans/plans.module';
import { ProfilesModule } from '../profiles/profiles.module';
import { StatsModule } from '../stats/stats.module';
import { VerificationModule } from '../verification/verification.module';
import { OwnProfileService } from './own-profile.service';
import { ProfilePageService } from './profile-page.service';
import { ProfileViews } from './profile-views';
import { ProfilePageController } from './profile-page.controller';

@Module({
  imports: [
    HistoryModule,
    MediaModule,
    NotificationsModule,
    PlansModule,
    ProfilesModule,
    StatsModule,
    VerificationModule,
  ],
  controllers: [ProfilePageController],
  providers: [OwnProfileService, ProfilePageService, ProfileViews],
})
export class ProfilePageModule {}
