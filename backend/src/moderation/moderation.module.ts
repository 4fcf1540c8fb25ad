import { Module } from '@nestjs/common';
import { AccountModule } from '../account/account.module';
import { PostsModule } from '../posts/posts.module';
import { ModerationController } from './moderation.controller';
import { ReportQueueService } from './report-queue.service';
import { ReportsService } from './reports.service';
import { SuspensionsService } from './suspensions.service';

@Module({
  imports: [AccountModule, PostsModule],
  controllers: [ModerationController],
  providers: [ReportsService, ReportQueueService, SuspensionsService],
})
export class ModerationModule {}
