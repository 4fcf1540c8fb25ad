import { Module } from '@nestjs/common';
import { AccountModule } from '../account/account.module';
import { CommonModule } from '../common/common.module';
import { MediaModule } from '../media/media.module';
import { NotificationsModule } from '../notifications/notifications.module';
import { PostsModule } from '../posts/posts.module';
import { ProfilesModule } from '../profiles/profiles.module';
import { ModerationController } from './moderation.controller';
import { ReportCopies } from './report-copies';
import { ReportQueueService } from './report-queue.service';
import { ReportsService } from './reports.service';
import { SuspensionsService } from './suspensions.service';

@Module({
  imports: [AccountModule, CommonModule, MediaModule, NotificationsModule, PostsModule, ProfilesModule],
  controllers: [ModerationController],
  providers: [ReportCopies, ReportsService, ReportQueueService, SuspensionsService],
})
export class ModerationModule {}
