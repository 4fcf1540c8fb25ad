import { Module } from '@nestjs/common';
import { AccountModule } from '../account/account.module';
import { CommonModule } from '../common/common.module';
import { PostsModule } from '../posts/posts.module';
import { ProfilesModule } from '../profiles/profiles.module';
import { ModerationController } from './moderation.controller';
import { ReportQueueService } from './report-queue.service';
import { ReportsService } from './reports.service';
import { SuspensionsService } from './suspensions.service';

@Module({
  imports: [AccountModule, CommonModule, PostsModule, ProfilesModule],
  controllers: [ModerationController],
  providers: [ReportsService, ReportQueueService, SuspensionsService],
})
export class ModerationModule {}
