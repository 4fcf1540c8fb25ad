import { Module } from '@nestjs/common';
import { CommonModule } from '../common/common.module';
import { ModerationNotices } from './moderation-notices';
import { NotificationsController } from './notifications.controller';
import { NotificationsService } from './notifications.service';
import { Notifier } from './notifier';

const services = [ModerationNotices, NotificationsService, Notifier];

@Module({
  imports: [CommonModule],
  controllers: [NotificationsController],
  providers: services,
  exports: services,
})
export class NotificationsModule {}
